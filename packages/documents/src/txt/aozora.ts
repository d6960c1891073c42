import type { Reading } from '@facing/contract';

import type { Passage } from '../flowing';

const LEGEND = /^-{20,}\s+【テキスト中に現れる記号について】[^]{0,3000}?-{20,}/m;
const TYPIST_NOTE = /［＃[^］]{0,300}］/g;
const RUBY = /(?:[｜|]([^｜|《》]{1,40})|([\p{Script=Han}〆ヶ※]{1,20}|[A-Za-zＡ-Ｚａ-ｚ]{1,40}))《([\u3041-\u30ff／″＼ ]{1,60})》/gu;

/** Japanese e-texts follow Aozora Bunko's notation: a legend at the top, and typists' notes in ［＃…］. */
export function withoutTypistNotes(text: string): string {
    return text.replace(LEGEND, '').replace(TYPIST_NOTE, '');
}

/** Takes readings written as 漢字《かんじ》 out of the text. Chinese titles use the same brackets, but hold no kana. */
export function liftRuby(line: string): Pick<Passage, 'text' | 'readings'> {
    if (!line.includes('《')) return { text: line };
    const readings: Reading[] = [];
    const text = line.replace(RUBY, (_, marked: string | undefined, bare: string, reading: string) => {
        readings.push({ base: marked ?? bare, reading });
        return marked ?? bare;
    });
    return { text, readings };
}
