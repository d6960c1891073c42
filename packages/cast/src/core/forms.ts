import { GENDER, PERSON, sexOf } from './evidence';
import type { Tag } from './tags';
import type { Character, Lean, Part, Passage, Profile, Reference } from './types';

const PRONOUN_WEIGHT = { reflexive: 2, possessor: 1.5, subject: 1.5, address: 0, other: 0 } as const;
/** With somebody else in the sentence, a pronoun may be theirs. */
const CROWDED = 0.2;
const IN_SPEECH = 0.5;

export function addEvidence({ evidence }: Pick<Character, 'evidence'>, lean: Lean | undefined): void {
    const sex = sexOf(lean);
    if (sex) evidence[sex] += Math.abs(lean!);
}

/** The pronoun that carries on from a name: the next one in its sentence, or the one that opens the next sentence. */
function pronounLean(part: Part, at: number, following: Part | undefined): Lean {
    const { references } = part;
    const subject = references[at].role === 'subject';
    const later = references.slice(at + 1, at + 4).find(reference => reference.kind !== 'narrator');
    const next = later ?? following?.references[0];
    const ownsOpening = next?.role === 'possessor' && next.start - (following?.start ?? 0) <= 1;
    if (next?.kind !== 'pronoun' || (!later && next.role !== 'subject' && !ownsOpening)) return 0;
    const alone = at === 0 || (at === 1 && references[0].kind === 'narrator');
    return Math.sign(next.lean ?? 0) * PRONOUN_WEIGHT[next.role] * (alone ? 1 : CROWDED) * (subject ? 1 : 0.35) * GENDER.hint;
}

/** What the pronoun that carries on from a reference says of its gender. */
export function pronounAfter(parts: Part[], place: number, at: number): Lean {
    const part = parts[place];
    const following = part.spoken ? undefined : parts.slice(place + 1, place + 3).find(other => !other.spoken);
    return part.references[at].role === 'address' ? 0 : pronounLean(part, at, following) * (part.spoken ? IN_SPEECH : 1);
}

/** The noun in "his wife Ann" or in "Ann, the housekeeper,". */
function appositionOf(text: string, references: Reference[], at: number): Reference | undefined {
    const [before, name, ...later] = [references[at - 1], ...references.slice(at, at + 3)];
    if (before?.kind === 'noun' && !before.epithet && !name.oblique && text.slice(before.end, name.start) === ' ') return before;
    const after = later.find(reference => reference.kind === 'noun');
    return after && /^, (?:\p{Ll}{1,5} )?$/u.test(text.slice(name.end, after.start)) && /[,.;]/.test(text[after.end] ?? '') && after.role !== 'address'
        ? after
        : undefined;
}

/** The noun in "Ann was Tom's sister". */
function predicateOf(text: string, references: Reference[], at: number, { copula }: Profile): Reference | undefined {
    const name = references[at];
    const noun = references.slice(at + 1, at + 3).find(reference => reference.kind === 'noun');
    if (!noun || name.role !== 'subject' || noun.role === 'possessor' || noun.role === 'address') return undefined;
    return copula?.test(text.slice(name.end, noun.start)) ? noun : undefined;
}

/** One provisional character for each way in which a name is written, with the evidence of its mentions. */
export function collectForms(passages: Passage[], tags: (Tag | undefined)[], profile: Profile): Character[] {
    const speaking = new Map(tags.map(tag => [tag?.reference, tag?.kind === 'speech' ? PERSON.likely : PERSON.hint / 2]));
    const forms = new Map<string, Character>();
    passages.forEach(({ parts }, passage) =>
        parts.forEach((part, place) =>
            part.references.forEach((reference, at) => {
                const { name } = reference;
                if (!name) return;
                const form = forms.get(name.text) ?? {
                    names: [name],
                    mentions: [],
                    epithets: new Set(),
                    personhood: name.personhood,
                    evidence: { male: 0, female: 0 },
                };
                forms.set(name.text, form);
                if (name.title) form.names = [name];
                form.mentions.push({ reference, passage, part });
                form.personhood +=
                    (reference.personhood ?? 0) + (speaking.get(reference) ?? 0) + (reference.introduces && name.personhood >= 0 ? PERSON.hint : 0);
                if (reference.epithet) form.epithets.add(reference.epithet);
                addEvidence(form, reference.lean);
                const noun = appositionOf(passages[passage].text, part.references, at);
                if (noun?.epithet) form.epithets.add(noun.epithet);
                addEvidence(form, (noun?.lean ?? 0) * GENDER.likely);
                const predicate = predicateOf(passages[passage].text, part.references, at, profile);
                addEvidence(form, (predicate?.lean ?? 0) * GENDER.enough);
                if (predicate?.lean && name.personhood >= 0) form.personhood += PERSON.hint;
                const pronoun = pronounAfter(parts, place, at);
                addEvidence(form, pronoun);
                if (name.personhood > 0 && reference.role === 'subject') form.personhood += Math.min(Math.abs(pronoun), PERSON.hint);
            }),
        ),
    );
    return [...forms.values()];
}
