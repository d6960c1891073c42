import { maxBy } from './collections';
import type { Part, Passage, Profile, Reference } from './types';

/** Who the narration says speaks: outright in a speech tag, or by what they do next to the line. */
export interface Tag {
    reference: Reference;
    kind: 'speech' | 'action';
    /** It says that somebody goes on speaking. */
    resumes?: boolean;
}

const LEADS_IN = /[:：,，、—–-]$|\p{L}$/u;
const INTRODUCES = /[:：]$/;
const CARRIES_ON = /^[\s,—–―-]*\p{Ll}/u;
const AWAITS_TAG = /,\s*\S?$/;
const CLAUSE_BREAK = /[,;，、] ?(?:and |but |а |и |но )?$/;
const RESUMES = /\b(?:continu|went on|added|resumed|pursued)|продолж|прибавил|добавил|続け|付け加え|又[道说說]|接[着著]|继续|繼續|덧붙|말을 이/;
/** How far into a tag its speaker is looked for when no subject is marked. */
const TAG_REACH = 30;

const isSubject = (reference: Reference): boolean => reference.role === 'subject';

export function firstSubject(part: Part | undefined): Reference | undefined {
    return part && !part.spoken ? part.references.find(isSubject) : undefined;
}

/** In "Ann waited until he had gone, and said:" the main clause has the speaker; in "Ann left, and Tom said:" the last one. */
export function leadingSubject(part: Part, profile: Profile): Reference | undefined {
    const subjects = part.references.filter(isSubject);
    const last = subjects.at(-1);
    if (!last || subjects.length === 1) return last;
    const [before, rest] = [part.text.slice(0, last.start - part.start), part.text.slice(last.start - part.start)];
    return profile.tagsLead || CLAUSE_BREAK.test(before.slice(-TAG_REACH)) || profile.reportsSpeech(rest.split(/[,，、;]/)[0]) ? last : subjects[0];
}

function trailingSubject(part: Part): Reference | undefined {
    const near = part.references.find(reference => reference.start - part.start < TAG_REACH);
    const subject = firstSubject(part);
    return near?.role === 'possessor' && near.kind === 'name' && (!subject || subject.start - part.start > TAG_REACH) ? near : subject;
}

function tagsOfQuote(quote: Part, before: Part | undefined, after: Part | undefined, profile: Profile): Tag[] {
    const tag = (reference: Reference | undefined, kind: Tag['kind']): Tag[] =>
        reference ? [{ reference, kind, resumes: RESUMES.test((after ?? before)!.text.slice(0, 2 * TAG_REACH)) }] : [];
    // In a long sentence, who acts is not always who speaks.
    const leadKind = before && !profile.tagsLead && before.references.filter(isSubject).length > 1 ? 'action' : 'speech';
    const leads = before && LEADS_IN.test(before.text) ? tag(leadingSubject(before, profile), leadKind) : [];
    if (before && INTRODUCES.test(before.text) && (leads.length || profile.tagsLead)) return leads;
    if (!after || (profile.tagsLead && INTRODUCES.test(after.text))) return [...leads, ...tag(firstSubject(before), 'action')];
    const attached = CARRIES_ON.test(after.text) || AWAITS_TAG.test(quote.text) || profile.quotative?.test(after.text) || profile.reportsSpeech(after.text);
    return [...tag(trailingSubject(after), attached ? 'speech' : 'action'), ...leads, ...tag(firstSubject(before), 'action')];
}

function strengthOf({ kind, reference }: Tag): number {
    return (kind === 'speech' ? 2 : 0) + (reference.kind === 'name' && kind === 'speech' ? 1 : 0);
}

/** The best tag of each passage that has speech. A tag may stand at the end of the paragraph before, or open the one after. */
export function findTags(passages: Passage[], profile: Profile): (Tag | undefined)[] {
    const narration = (part: Part | undefined): Part | undefined => (part?.spoken ? undefined : part);
    return passages.map(({ parts, quotes }, index) => {
        if (!quotes.length) return undefined;
        const [previous, next] = [narration(passages[index - 1]?.parts.at(-1)), narration(passages[index + 1]?.parts[0])];
        const leadIn = previous && /[:：,，、—–-]$/.test(previous.text) && !profile.handsOver?.test(previous.text) ? previous : undefined;
        // A lone "X said." reports the line before it, unless it opens the next.
        const reportsLast =
            profile.quotative &&
            next &&
            !passages[index + 1].quotes.length &&
            next.text.length < TAG_REACH &&
            profile.reportsSpeech(next.text) &&
            !LEADS_IN.test(next.text);
        const followUp =
            next && (reportsLast || profile.quotative?.test(next.text) || (CARRIES_ON.test(next.text) && AWAITS_TAG.test(parts.at(-1)!.text)))
                ? next
                : undefined;
        const tags = parts.flatMap((part, at) =>
            part.spoken ? tagsOfQuote(part, at ? narration(parts[at - 1]) : leadIn, at + 1 < parts.length ? narration(parts[at + 1]) : followUp, profile) : [],
        );
        const beat = parts.map(firstSubject).find(Boolean);
        return maxBy(tags, strengthOf) ?? (beat && { reference: beat, kind: 'action' });
    });
}
