import { basename, dirname, parse } from 'node:path';

import { exportDocument } from '@facing/documents/export';
import { createNodeFiles } from '@facing/node-host/files';
import { nodeFonts } from '@facing/node-host/fonts';

import type { TranslateSettings } from './options';
import type { Passage, Reading } from './reading';
import type { Workbench } from './workbench';

const hasText = (passage: Passage): boolean => passage.sourceText.trim() !== '';

export function passagesOf({ pages }: Reading): Passage[] {
    return pages.flatMap(page => page.blocks.filter(hasText));
}

export function asJson({ file, opened, language, pages, names }: Reading, { stage }: TranslateSettings, ms: number): string {
    return JSON.stringify({
        file,
        kind: opened.summary.kind,
        sourceLang: language,
        ms,
        pages: pages.map(({ width, height, blocks }, index) => ({
            index,
            width,
            height,
            blocks: blocks.filter(hasText).map(({ bbox, vertical, role, order, sourceText, translatedText, speaker }) => ({
                bbox,
                vertical,
                role,
                order,
                sourceText,
                translatedText: stage === 'translate' ? translatedText : undefined,
                speaker,
            })),
        })),
        names: names?.map(({ original, gender, speakerHint, aliases, suggestedSpelling, example, count }) => ({
            original,
            gender,
            speakerHint,
            aliases,
            suggestedSpelling,
            example,
            count,
        })),
    });
}

export function asText(reading: Reading, { stage, content }: TranslateSettings): string {
    if (stage === 'names')
        return (reading.names ?? []).map(({ original, gender, count, aliases }) => [original, gender, count, aliases.join(', ')].join('\t')).join('\n');
    const lines = passagesOf(reading).map(({ sourceText, translatedText }) => {
        if (content === 'recognized' || translatedText === null) return sourceText;
        return content === 'bilingual' ? `${sourceText}\n${translatedText}\n` : translatedText;
    });
    return lines.join('\n');
}

export async function writeCopy({ file, opened, language, pages }: Reading, { out, content, to }: TranslateSettings, { host }: Workbench): Promise<void> {
    if (!out) return;
    const job = {
        format: out.format,
        content,
        title: opened.summary.title ?? parse(file).name,
        sourceLang: language,
        targetLang: to,
        page: async (index: number) => pages[index],
    };
    const bytes = await exportDocument(opened, job, { imaging: host.imaging, fonts: nodeFonts });
    await createNodeFiles(dirname(out.path)).write(basename(out.path), bytes);
}
