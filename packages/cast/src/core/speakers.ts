import { differ } from './evidence';
import type { Pace } from './pace';
import type { Actor } from './stage';
import type { Turn } from './turns';
import type { Sex } from './types';

/** One reading of a conversation so far. */
interface Reading {
    speaker?: Actor;
    /** Whom the speaker talks to. */
    partner?: Actor;
    /** The speaker called the partner by name. */
    called: boolean;
    partnerSex?: Sex;
    score: number;
    previous?: Reading;
}

const SCORE = { goesOn: 7, speaksTwice: -2.5, speaksAgain: 0.6, replies: 2.4, repliesWhenCalled: 3.4, callsLastSpeaker: 1.8, wrongAddress: -1.5 } as const;
/** Narration between two lines loosens turn-taking by this much a sentence. */
const LOOSENS = 0.25;
const READINGS_KEPT = 24;

function scoreOfFollowing({ speaker, partner, called, partnerSex }: Reading, actor: Actor, { gap, continues, addressee, addresseeSex }: Turn): number {
    if (continues) return actor === speaker ? SCORE.goesOn : 0;
    const hold = 1 / (1 + gap * LOOSENS);
    if (actor === speaker) return gap ? SCORE.speaksAgain * hold : SCORE.speaksTwice;
    const replies = actor === partner ? (called ? SCORE.repliesWhenCalled : SCORE.replies) : 0;
    const misaddressed = Number(differ(partnerSex, actor.sex)) + Number(differ(addresseeSex, speaker?.sex));
    return (replies * (gap ? 0.6 : 1) + misaddressed * SCORE.wrongAddress + (addressee && addressee === speaker ? SCORE.callsLastSpeaker : 0)) * hold;
}

/** The likeliest speaker of every turn, judged over the whole conversation, so that a later tag settles the lines before it too. */
export async function decodeSpeakers(turns: Turn[], pace: Pace): Promise<Actor[]> {
    let readings: Reading[] = [{ called: false, score: 0 }];
    for (const turn of turns) {
        await pace.rest();
        const next: Reading[] = [];
        for (const [speaker, own] of turn.scores) {
            const byPartner = new Map<Actor | undefined, Reading>();
            for (const previous of readings) {
                const partner = turn.addressee ?? (previous.speaker === speaker ? previous.partner : previous.speaker);
                const score = previous.score + own + scoreOfFollowing(previous, speaker, turn);
                if (score > (byPartner.get(partner)?.score ?? -Infinity))
                    byPartner.set(partner, { speaker, partner, called: turn.addressee !== undefined, partnerSex: turn.addresseeSex, score, previous });
            }
            next.push(...byPartner.values());
        }
        readings = next.sort((a, b) => b.score - a.score).slice(0, READINGS_KEPT);
    }
    const speakers: Actor[] = [];
    for (let reading = readings[0]; reading.previous; reading = reading.previous) speakers.push(reading.speaker!);
    return speakers.reverse();
}
