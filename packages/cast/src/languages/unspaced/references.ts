import type { LanguageCode } from '@facing/contract';
import { createNameMatcher } from '@facing/contract/names';

import { pushTo } from '../../core/collections';
import { PERSON } from '../../core/evidence';
import type { Pace } from '../../core/pace';
import { speechCursor } from '../../core/quotes';
import type { Paragraph, PersonName, Reference, Span } from '../../core/types';

/** The text on each side of a reference. */
export interface Surroundings {
    before: string;
    after: string;
    spoken: boolean;
}

export type Evidence = Pick<Reference, 'lean' | 'personhood' | 'epithet' | 'introduces'>;

export type PersonWord = Pick<Reference, 'kind' | 'lean' | 'epithet'>;

/** A language without capitals: its names are discovered first, and then looked for. */
export interface Reader {
    code: LanguageCode;
    names: Map<string, PersonName>;
    /** Pronouns and nouns for people. */
    words: Map<string, PersonWord>;
    findWords(text: string, index: number): Span[];
    roleOf(around: Surroundings): Reference['role'];
    /** What the words around a name say of its bearer. */
    evidenceOf(around: Surroundings, role: Reference['role']): Evidence;
}

const REACH = 16;
const FEWEST_ACTS = 3;

export function spansOf(text: string, pattern: RegExp): Span[] {
    return Array.from(text.matchAll(pattern), found => ({ start: found.index, end: found.index + found[0].length }));
}

/** Things are subjects too, so however often an ordinary word is one, that makes no person of it. */
function weighed(name: PersonName, evidence: Evidence): Evidence {
    const { personhood = 0 } = evidence;
    return name.personhood < 0 && personhood > 0 && personhood < PERSON.hint ? { ...evidence, personhood: 0 } : evidence;
}

/** These languages repeat "Mother" or "the old woman" where English has a name, so a noun that keeps acting is somebody of its own. */
function markStandingNouns(paragraphs: Paragraph[], references: Reference[][]): void {
    const uses = new Map<string, Reference[]>();
    references.forEach((line, index) =>
        line.forEach(reference => reference.kind === 'noun' && pushTo(uses, paragraphs[index].text.slice(reference.start, reference.end), reference)),
    );
    for (const [noun, occurrences] of uses) {
        if (occurrences[0].epithet || occurrences.filter(({ role }) => role === 'subject').length < FEWEST_ACTS) continue;
        for (const reference of occurrences) Object.assign(reference, { epithet: noun, vague: !reference.lean || noun.length === 1 });
    }
}

export async function readReferences(paragraphs: Paragraph[], reader: Reader, pace: Pace): Promise<Reference[][]> {
    const findNames = createNameMatcher(reader.names, reader.code);
    const found = await pace.map(paragraphs, (paragraph, index) => {
        const { text } = paragraph;
        const isSpoken = speechCursor(paragraph);
        const spans: (Span & { owner?: PersonName })[] = [...findNames(text), ...reader.findWords(text, index)];
        const references: Reference[] = [];
        for (const { start, end, owner: name } of spans.sort((a, b) => a.start - b.start || b.end - a.end)) {
            const previous = references.at(-1);
            // A word right after a name is its title.
            if (previous && (start < previous.end || (!name && previous.name && !text.slice(previous.end, start).trim()))) continue;
            const around = { before: text.slice(Math.max(0, start - REACH), start), after: text.slice(end, end + REACH), spoken: isSpoken(start) };
            const role = reader.roleOf(around);
            if (name) references.push({ start, end, kind: 'name', name, role, ...weighed(name, reader.evidenceOf(around, role)) });
            else if (!around.spoken || role === 'address') references.push({ start, end, role, ...reader.words.get(text.slice(start, end))! });
        }
        return references;
    });
    markStandingNouns(paragraphs, found);
    return found;
}
