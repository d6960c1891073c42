import type { ChapterStart, Passage } from './book';

/** More headings in a row than this are a contents list. */
const MAX_STACKED_HEADINGS = 3;

export const TITLE_JOINER = ' · ';

export function oneLine(text: string): string {
    return text.replace(/\s+/g, ' ').trim();
}

/** A chapter for each of the headings at `indexes`. Stacked ones, such as a part's and its first chapter's, make one chapter. */
export function chaptersAtHeadings(passages: Passage[], indexes: number[]): ChapterStart[] {
    const titleAt = (index: number): string => oneLine(passages[index].text);
    const lastUse = new Map(indexes.map(index => [titleAt(index).toLowerCase(), index]));
    const stacks: number[][] = [];
    for (const index of indexes) {
        if (stacks.at(-1)?.at(-1) === index - 1) stacks[stacks.length - 1].push(index);
        else stacks.push([index]);
    }
    return stacks.flatMap(stack => {
        if (stack.length <= MAX_STACKED_HEADINGS) return { title: stack.map(titleAt).join(TITLE_JOINER), firstPassage: stack[0] };
        const last = stack[stack.length - 1];
        return lastUse.get(titleAt(last).toLowerCase()) === last ? { title: titleAt(last), firstPassage: last } : [];
    });
}
