import type { StyledText } from '@facing/contract';

import type { Rewriting } from '../flowing';
import { GROUP_PREFIX } from '../xml';
import type { Place, Slot } from './scanner';
import { forgetNames, shellOf, writeInline } from './write-inline';

/** Puts each slot's translation into its tree, in place of the source or after it. */
export function translateSlots(slots: Slot[], { translations, bilingual, targetLang }: Rewriting): void {
    slots.forEach(({ place }, index) => {
        const translation = translations[index];
        if (place && translation) (bilingual ? addBeside : replace)(place, translation, targetLang);
    });
}

function replace({ dialect, inline, group, container }: Place, translation: StyledText, language: string): void {
    group.children = writeInline(inline, translation, dialect, { language, besideSource: false });
    dialect.adopt(container, language);
}

function addBeside({ dialect, inline, group, container, hasTwin }: Place, translation: StyledText, language: string): void {
    const nodes = writeInline(inline, translation, dialect, { language, besideSource: true });
    if (!hasTwin) return void group.children.push(...dialect.appended(nodes, container, language));
    const { copy, closing } = shellOf(container, dialect, language);
    forgetNames(copy).children.push(...nodes, ...closing);
    Object.assign(container, { name: `${GROUP_PREFIX}pair`, attributes: {}, children: [{ ...container }, copy] });
}

/** Translations by their source text, for what a file says twice: a contents list, or a text box's stand-in for older programs. */
export function translationsByText(passages: { text: string }[], { translations }: Rewriting): Map<string, StyledText> {
    return new Map(passages.flatMap(({ text }, index) => (translations[index] ? [[text, translations[index]] as const] : [])));
}

export function translateEchoes(echoes: Slot[], byText: Map<string, StyledText>, rewriting: Rewriting): void {
    translateSlots(echoes, { ...rewriting, translations: echoes.map(echo => byText.get(echo.passage.text) ?? null) });
}
