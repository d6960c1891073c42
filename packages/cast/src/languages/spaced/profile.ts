import { anyOf, listOf } from '../../core/collections';
import { GENDER } from '../../core/evidence';
import type { Lean, Profile } from '../../core/types';
import { compileGrammar, type Grammar, withMemory } from './grammar';
import { parseName } from './names';
import { findReferences } from './references';
import type { SpacedLanguage } from './types';

/** "Я пришла" is said by a woman. */
function voiceReader(grammar: Grammar): (line: string) => Lean {
    const afterI = new RegExp(`(?<!\\p{L})${listOf(grammar.table.firstPerson)[0]} (?:\\p{L}{1,3} )?(\\p{L}+)`, 'giu');
    return line => Math.sign(Array.from(line.matchAll(afterI)).reduce((lean, found) => lean + grammar.agreementOf(found[1].toLowerCase()), 0)) * GENDER.likely;
}

/** A copula, then an article or an owner, and at most one more word that is no preposition. */
function copulaOf({ table, prepositions, modifiers }: Grammar): RegExp | undefined {
    const determiner = `(?:${anyOf(modifiers)}|\\p{Lu}\\p{L}+['’]?s)`;
    return table.copulas ? new RegExp(`^ ${anyOf(listOf(table.copulas))} ${determiner} (?:(?!${anyOf(prepositions)} )\\p{Ll}+ )?$`, 'u') : undefined;
}

/** The profile of a language that is written with spaces and capitals. */
export function spacedProfile(language: SpacedLanguage): Profile {
    const grammar = compileGrammar(language);
    const { table, speechVerb } = grammar;
    return {
        findReferences: (paragraphs, known, pace) => findReferences(paragraphs, known, withMemory(grammar), pace),
        parseName: text => parseName(text, grammar),
        reportsSpeech: sentence => speechVerb.test(sentence.slice(0, 60)),
        incise: table.hasIncises ? new RegExp(`(?<=[,!?…] )(?=\\p{Ll})${speechVerb.source}[^,.;:!?—–»]{0,80}[,.;:]?`, 'u') : undefined,
        reaction: table.reaction,
        staysSpeech: table.staysSpeech,
        manners: table.manners,
        copula: copulaOf(grammar),
        variantsOf: language.lexicon.variantsOf,
        voiceOf: table.agreement && voiceReader(grammar),
    };
}
