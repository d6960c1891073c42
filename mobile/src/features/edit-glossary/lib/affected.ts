import type { Gender, LanguageCode } from '@facing/contract';
import { createNameMatcher, type GlossaryRow, spellingsOf, termOf } from '@facing/contract/names';

interface Passage {
    sourceText: string;
    speaker: string | null;
}

type Treatments = Map<string, { spelling: string; gender: Gender }>;

function treatmentsOf(rows: GlossaryRow[]): Treatments {
    return new Map(
        rows.flatMap(row =>
            Array.from(
                spellingsOf(termOf(row), form => form),
                ([form, spelling]) => [form, { spelling, gender: row.gender }] as const,
            ),
        ),
    );
}

/**
 * The passages, in reading order, that would come out differently after a change of glossary: those with a changed name and, when a gender
 * changed, those that the character speaks and the one after a mention that names nobody, where a pronoun stands for them.
 */
export function affectedPassages<Block extends Passage>(blocks: Block[], before: GlossaryRow[], after: GlossaryRow[], language: LanguageCode): Block[] {
    const [old, now] = [treatmentsOf(before), treatmentsOf(after)];
    const regendered = (form: string): boolean => (old.get(form)?.gender ?? 'unknown') !== (now.get(form)?.gender ?? 'unknown');
    const changed = (form: string): boolean => regendered(form) || old.get(form)?.spelling !== now.get(form)?.spelling;
    const forms = [...new Set([...old.keys(), ...now.keys()])];
    if (!forms.some(changed)) return [];

    const match = createNameMatcher(
        forms.map(form => [form, form] as const),
        language,
    );
    const named = blocks.map(block => match(block.sourceText).map(({ owner }) => owner));
    return blocks.filter(
        (block, at) => named[at].some(changed) || regendered(block.speaker ?? '') || (named[at].length === 0 && !!named[at - 1]?.some(regendered)),
    );
}
