import { addTo, topKeys } from './collections';
import { differ, sexOf } from './evidence';
import { ranksOf } from './fit';
import type { Pace } from './pace';
import { CANDIDATES, sceneFinder } from './scene';
import type { Actor, Stage } from './stage';
import { firstSubject, leadingSubject, type Tag } from './tags';
import type { Part, Passage, Profile, Reference, Sex } from './types';

/** A paragraph with speech, and what speaks for each actor saying it before turn-taking is considered. */
export interface Turn {
    passage: number;
    scores: Map<Actor, number>;
    addressee?: Actor;
    /** From a word such as "sir". */
    addresseeSex?: Sex;
    /** Sentences of narration since the last turn. */
    gap: number;
    /** The last turn's speaker goes on. */
    continues: boolean;
}

const SCORE = {
    namedInTag: 14,
    namedInAction: 4.5,
    strangerInTag: 3.5,
    pronounInTag: 1.5,
    rightSex: 1.2,
    wrongSex: -5,
    fitsTitle: 2.5,
    otherRank: -2.5,
    notNarrator: -8,
    introduced: 1.6,
    reportedAfter: 4,
    actsAfter: 0.8,
    namesSelf: 5,
    addressed: -7,
    spokenOf: -2.5,
    nobodyKnown: -1,
} as const;
const SCENE = { floor: 0.03, weight: 0.9, speaking: 2, talkedAbout: 0.4 } as const;
/** An action beside a line says less than a speech tag. */
const ACTION_SHARE = 0.7;
/** A long speech is one piece of evidence, however many paragraphs it has. */
const CONTINUATION_SHARE = 0.05;
/** A line with more sentences than this beside it no longer runs straight into its neighbour. */
const LONGEST_BEAT = 2;
const LOOK_BACK = 3;

const isCertain = ({ kind }: Reference): boolean => kind === 'name' || kind === 'narrator';
const spokenReferences = ({ parts }: Passage): Reference[] => parts.flatMap(part => (part.spoken ? part.references : []));

function scoreOfTag({ kind, reference }: Tag, actor: Actor, stage: Stage): number {
    const meant = stage.actorOf.get(reference);
    const isStranger = meant !== undefined && !meant.character && meant !== stage.narrator;
    if (meant && !isStranger && (isCertain(reference) || reference.epithet || reference.leads)) {
        return meant !== actor ? 0 : kind === 'speech' && isCertain(reference) ? SCORE.namedInTag : SCORE.namedInAction;
    }
    const sex = sexOf(reference.lean);
    const fitsTitle = reference.title !== undefined && actor.character?.names.some(name => name.title === reference.title);
    // The captain is not who "said the doctor".
    const hasOtherRank = reference.epithet !== undefined && meant !== actor && ranksOf(actor.character).length > 0;
    const score =
        (hasOtherRank ? SCORE.otherRank : 0) +
        (actor === stage.narrator ? SCORE.notNarrator : 0) +
        (!sex || !actor.sex ? 0 : actor.sex === sex ? SCORE.rightSex : SCORE.wrongSex) +
        (meant !== actor ? 0 : reference.kind === 'pronoun' ? SCORE.pronounInTag : SCORE.strangerInTag) +
        (fitsTitle ? SCORE.fitsTitle : 0);
    return kind === 'speech' ? score : score * ACTION_SHARE;
}

/** Whom a line addresses or speaks of is not who says it. */
function cluesInLine(passage: Passage, stage: Stage): Pick<Turn, 'scores' | 'addressee' | 'addresseeSex'> {
    const clues: Pick<Turn, 'scores' | 'addressee' | 'addresseeSex'> = { scores: new Map() };
    for (const reference of spokenReferences(passage)) {
        const actor = stage.actorOf.get(reference);
        const addresses = reference.role === 'address';
        if (addresses && !actor) clues.addresseeSex ??= sexOf(reference.lean ?? reference.name?.lean);
        // Later names are often those of a conversation that the speaker retells.
        if (addresses && actor) clues.addressee ??= actor;
        if (actor && reference.introduces) clues.scores.set(actor, SCORE.namesSelf);
        else if (actor && clues.scores.get(actor) !== SCORE.namesSelf)
            clues.scores.set(actor, Math.min(clues.scores.get(actor) ?? 0, addresses ? SCORE.addressed : SCORE.spokenOf));
    }
    return clues;
}

/** The last sentences of narration before a passage, back to the last line and its tag. */
function narrationBefore(passages: Passage[], index: number): Part[] {
    const parts = passages.slice(Math.max(0, index - LOOK_BACK), index).flatMap(passage => passage.parts.slice(-LOOK_BACK - 1));
    const lastLine = parts.findLastIndex(part => part.spoken);
    const hasOwnTag =
        lastLine >= 0 &&
        passages.slice(Math.max(0, index - LOOK_BACK), index).some(passage => passage.quotes.length && passage.parts.includes(parts[lastLine + 1]));
    return parts.slice(lastLine + (hasOwnTag ? 2 : 1)).slice(-LOOK_BACK);
}

/** A short paragraph that tags the line before it neither interrupts the conversation nor brings in the next line. */
function onlyTags(passage: Passage | undefined, tag: Tag | undefined): boolean {
    if (!passage || !tag || passage.quotes.length || passage.parts.length > LONGEST_BEAT) return false;
    return passage.parts[0]?.references.includes(tag.reference) && !/[,，、]$/.test(passage.text);
}

/** Who acts in the narration on either side of a line. */
function cluesAround(passages: Passage[], tags: (Tag | undefined)[], index: number, profile: Profile): [Reference | undefined, number][] {
    const last = onlyTags(passages[index - 1], tags[index - 2]) ? undefined : narrationBefore(passages, index).findLast(firstSubject);
    const introduces =
        !last || profile.reaction?.test(last.text) || profile.handsOver?.test(last.text)
            ? -1
            : passages[index - 1].quotes.length || profile.quotative?.test(last.text)
              ? ACTION_SHARE / 2
              : 1;
    // Japanese and Korean put the tag in a paragraph of its own.
    const next = passages[index + 1];
    const report = profile.quotative && next && !next.quotes.length ? next.parts[0] : undefined;
    return [
        [last && leadingSubject(last, profile), SCORE.introduced * introduces],
        [firstSubject(report), report && profile.reportsSpeech(report.text) ? SCORE.reportedAfter : SCORE.actsAfter],
    ];
}

export async function findTurns(passages: Passage[], tags: (Tag | undefined)[], stage: Stage, profile: Profile, pace: Pace): Promise<Turn[]> {
    const presence = stage.presence.map((present, index) => {
        const tag = tags[index];
        const speaker = taggedSpeaker(tag, stage);
        return speaker?.character || speaker === stage.narrator ? new Map(present).set(speaker, (present.get(speaker) ?? 0) + SCENE.speaking) : present;
    });
    const [sceneAround, gossipAround] = [sceneFinder(presence), sceneFinder(stage.talkedAbout)];
    const nobodyKnown: Actor = {};
    const turns: Turn[] = [];

    const turnOf = (passage: Passage, index: number, gap: number): Turn => {
        const tag = tags[index];
        const [scene, gossip] = [sceneAround(index), gossipAround(index)];
        const { scores: clues, ...addressed } = cluesInLine(passage, stage);
        for (const [reference, score] of cluesAround(passages, tags, index, profile)) {
            const actor = reference && stage.actorOf.get(reference);
            if (actor) addTo(clues, actor, score);
        }
        const voice = sexOf(passage.parts.reduce((lean, part) => lean + (part.spoken ? (profile.voiceOf?.(part.text) ?? 0) : 0), 0));
        const tagged = tag && stage.actorOf.get(tag.reference);
        const continues = !gap && turns.at(-1)?.passage === index - 1 && passages[index - 1].runsOn && tag?.kind !== 'speech';
        const share = continues && !tag ? CONTINUATION_SHARE : 1;
        const scores = new Map<Actor, number>();
        for (const actor of [
            ...(continues ? [] : topKeys(scene, CANDIDATES)),
            ...(tagged ? [tagged] : []),
            ...topKeys(clues, 1),
            ...(continues ? turns.at(-1)!.scores.keys() : []),
            nobodyKnown,
        ]) {
            // Those whom others talk about are mostly away.
            const around = SCENE.weight * Math.log(SCENE.floor + (scene.get(actor) ?? 0)) - SCENE.talkedAbout * Math.log1p(gossip.get(actor) ?? 0);
            const doubts = (actor === nobodyKnown ? SCORE.nobodyKnown : 0) + (differ(voice, actor.sex) ? SCORE.wrongSex / 2 : 0);
            scores.set(actor, share * (around + doubts + (clues.get(actor) ?? 0)) + (tag ? scoreOfTag(tag, actor, stage) : 0));
        }
        return { passage: index, scores, ...addressed, gap: tag?.resumes ? Math.max(gap, 1) : gap, continues };
    };

    let gap = 0;
    await pace.map(passages, (passage, index) => {
        const { quotes, parts } = passage;
        if (quotes.length) turns.push(turnOf(passage, index, gap + Math.max(0, parts.findIndex(part => part.spoken) - LONGEST_BEAT)));
        if (!gap && onlyTags(passage, tags[index - 1])) return;
        gap = quotes.length ? Number(parts.length - 1 - parts.findLastIndex(part => part.spoken) > LONGEST_BEAT) : gap + parts.length;
    });
    return turns;
}

/** Whom a speech tag gives by name or by a noun. A pronoun leaves that open. */
export function taggedSpeaker(tag: Tag | undefined, stage: Stage): Actor | undefined {
    return tag?.kind === 'speech' && tag.reference.kind !== 'pronoun' ? stage.actorOf.get(tag.reference) : undefined;
}
