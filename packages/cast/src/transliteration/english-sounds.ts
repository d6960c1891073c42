import { dictionary } from 'cmu-pronouncing-dictionary';

import { pairsOf } from '../core/collections';
import { type Sounds, soundsOfSpelling } from './sounds';

const PHONEMES = pairsOf('AA:a AE:a AH:a AO:o AW:au AY:ai EH:e ER:er EY:ei IH:i IY:i OW:o OY:oi UH:u UW:u CH:C DH:z HH:h JH:J NG:N SH:S TH:T ZH:Z');
const LONG_WHEN_STRESSED = /^(?:IY|UW|OW)1$/;
/** Other scripts write these vowels as English spells them. */
const AS_SPELLED = /^(?:AH0|IH0|AA\d)$/;

export function soundsOfEnglish(word: string): Sounds {
    const lower = word.toLowerCase();
    if (!Object.hasOwn(dictionary, lower)) return soundsOfSpelling(lower.replace(/(?<=[aeiou][^aeiou])e$/, ''), 'en');
    const phonemes = dictionary[lower].split(' #')[0].split(' ');
    const letters = lower.match(/i(?=[ao])|[aeiouy]+/g) ?? [];
    let vowels = 0;
    return phonemes
        .map((phoneme, at) => {
            const spelled = /\d/.test(phoneme) ? letters[vowels++] : undefined;
            if (spelled && AS_SPELLED.test(phoneme) && /^[aeio]$/.test(spelled)) return spelled;
            const long = LONG_WHEN_STRESSED.test(phoneme) || (phoneme === 'IY0' && at === phonemes.length - 1);
            return (PHONEMES.get(phoneme.replace(/\d/, '')) ?? phoneme.toLowerCase()) + (long ? ':' : '');
        })
        .join('');
}
