import { addTo, topKeys } from './collections';
import { differ, sexOf } from './evidence';
import type { Actor, Stage } from './stage';
import { firstSubject, type Tag } from './tags';
import type { Passage, Profile, Reference } from './types';

/** A paragraph with speech, and what speaks for each actor saying it before turn-taking is considered. */
export interface Turn {
    passage: number;
    scores: Map<Actor, number>;
    addressee?: Actor;
    /** Sentences of narration since the last turn. */
    gap: number;
    /** The last turn's speaker goes on. */
    continues: boolean;
}

const SCORE = {
    namedInTag: 14,
    namedInAction: 4.5,
    pronounInTag: 1.8,
    wrongSex: -6,
    fitsTitle: 2,
    notNarrator: -8,
    introduced: 1.6,
    reportedAfter: 2.5,
    addressed: -7,
    spokenOf: -2.5,
    stranger: -1,
} as const;
const SCENE = { before: 30, after: 10, fadesBefore: 0.86, fadesAfter: 0.7, floor: 0.03, weight: 0.8, speaking: 2 } as const;
const CANDIDATES = 8;
const RESUMES = /\b(?:continu|went on|added|resumed|pursued)|продолж|прибавил|добавил|続け|付け加え|又[道说說]|接[着著]|继续|繼續|덧붙|말을 이/;

/** How much each actor is around a passage, by who is mentioned and who speaks nearby. */
function sceneAround(index: number, presence: [Actor, number][][]): Map<Actor, number> {
    const scene = new Map<Actor, number>();
    for (let at = Math.max(0, index - SCENE.before); at < Math.min(presence.length, index + SCENE.after); at++) {
        const fade = at <= index ? SCENE.fadesBefore ** (index - at) : SCENE.fadesAfter ** (at - index);
        for (const [actor, weight] of presence[at]) addTo(scene, actor, weight * fade);
    }
    return scene;
}

const isCertain = ({ kind, epithet }: Reference): boolean => kind === 'name' || kind === 'narrator' || epithet !== undefined;

function scoreOfTag({ kind, reference }: Tag, actor: Actor, stage: Stage): number {
    const meant = stage.actorOf.get(reference);
    if (meant && isCertain(reference)) {
        if (meant !== actor) return 0;
        return kind === 'speech' && (actor.character || actor === stage.narrator) ? SCORE.namedInTag : SCORE.namedInAction;
    }
    const fitsTitle = reference.title !== undefined && actor.character?.names.some(name => name.title === reference.title);
    const score =
        (actor === stage.narrator ? SCORE.notNarrator : 0) +
        (differ(actor.sex, sexOf(reference.lean)) ? SCORE.wrongSex : 0) +
        (meant === actor ? SCORE.pronounInTag : 0) +
        (fitsTitle ? SCORE.fitsTitle : 0);
    return kind === 'speech' ? score : score * 0.7;
}

/** Clues in the line itself and in the narration around it. */
function cluesAround(passages: Passage[], index: number, stage: Stage, profile: Profile): Pick<Turn, 'scores' | 'addressee'> {
    const scores = new Map<Actor, number>();
    let addressee: Actor | undefined;
    for (const reference of passages[index].parts.flatMap(part => (part.spoken ? part.references : []))) {
        const actor = stage.actorOf.get(reference);
        if (!actor) continue;
        if (reference.role === 'address') addressee = actor;
        scores.set(actor, Math.min(scores.get(actor) ?? 0, reference.role === 'address' ? SCORE.addressed : SCORE.spokenOf));
    }
    const credit = (reference: Reference | undefined, score: number): void => {
        const actor = reference && stage.actorOf.get(reference);
        if (actor) addTo(scores, actor, score);
    };
    const [previous, next] = [passages[index - 1], passages[index + 1]];
    if (previous && !previous.quotes.length) credit(previous.parts.slice(-3).map(firstSubject).findLast(Boolean), SCORE.introduced);
    // Japanese and Korean put the tag in a paragraph of its own.
    if (profile.quotative && next?.parts.length && !next.quotes.length && profile.reportsSpeech(next.parts[0].text))
        credit(firstSubject(next.parts[0]), SCORE.reportedAfter);
    return { scores, addressee };
}

export function findTurns(passages: Passage[], tags: (Tag | undefined)[], stage: Stage, profile: Profile): Turn[] {
    const presence = stage.presence.map((present, index) => {
        const tag = tags[index];
        const speaker = tag?.kind === 'speech' && isCertain(tag.reference) ? stage.actorOf.get(tag.reference) : undefined;
        if (speaker) addTo(present, speaker, SCENE.speaking);
        return topKeys(present, CANDIDATES).map((actor): [Actor, number] => [actor, Math.min(present.get(actor)!, 2 * SCENE.speaking)]);
    });
    const stranger: Actor = {};
    const turns: Turn[] = [];
    let gap = 0;
    passages.forEach(({ quotes, parts }, index) => {
        if (!quotes.length) return void (gap += parts.length);
        const tag = tags[index];
        const scene = sceneAround(index, presence);
        const { scores: clues, addressee } = cluesAround(passages, index, stage, profile);
        const voice = sexOf(parts.reduce((lean, part) => lean + (part.spoken ? (profile.voiceOf?.(part.text) ?? 0) : 0), 0));
        const tagged = tag && stage.actorOf.get(tag.reference);
        const scores = new Map<Actor, number>();
        for (const actor of [...topKeys(scene, CANDIDATES), ...(tagged ? [tagged] : []), stranger]) {
            const around = SCENE.weight * Math.log(SCENE.floor + (scene.get(actor) ?? 0)) + (actor === stranger ? SCORE.stranger : 0);
            scores.set(
                actor,
                around + (clues.get(actor) ?? 0) + (tag ? scoreOfTag(tag, actor, stage) : 0) + (differ(voice, actor.sex) ? SCORE.wrongSex / 2 : 0),
            );
        }
        const resumes = parts.some(part => !part.spoken && tag?.kind === 'speech' && part.references.includes(tag.reference) && RESUMES.test(part.text));
        turns.push({ passage: index, scores, addressee, gap: resumes ? Math.max(gap, 1) : gap, continues: gap === 0 && Boolean(passages[index - 1]?.runsOn) });
        gap = parts.length - 1 - parts.findLastIndex(part => part.spoken) > 2 ? 1 : 0;
    });
    return turns;
}
