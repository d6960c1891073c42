import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTurns } from '..';

const jobs = fc.array(fc.record({ kind: fc.constantFrom('together', 'alone'), ticks: fc.nat(12), fails: fc.boolean() }));

it('runs every job in its order, within the places, and a lone one with no other', async () => {
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 3 }), jobs, async (places, plan) => {
            const turns = createTurns(places);
            const started = { together: [], alone: [] };
            let [taken, mostTaken] = [0, 0];
            const outcomes = await Promise.allSettled(
                plan.map(({ kind, ticks, fails }, index) =>
                    turns[kind](async () => {
                        const needs = kind === 'alone' ? places : 1;
                        started[kind].push(index);
                        mostTaken = Math.max(mostTaken, (taken += needs));
                        for (let tick = 0; tick < ticks; tick++) await null;
                        taken -= needs;
                        if (fails) throw new Error('failed');
                    }),
                ),
            );
            expect(outcomes.map(({ status }) => status === 'rejected')).toEqual(plan.map(({ fails }) => fails));
            expect(mostTaken).toBeLessThanOrEqual(places);
            for (const kind of ['together', 'alone']) expect(started[kind]).toEqual([...plan.keys()].filter(index => plan[index].kind === kind));
        }),
    );
});

it('lets a job join those under way, ahead of one that waits to be alone', async () => {
    const { together, alone } = createTurns(2);
    const order = [];
    let endFirst;
    const first = together(() => new Promise(resolve => (endFirst = resolve)));
    const lone = alone(async () => order.push('alone'));
    await together(async () => order.push('joined'));
    endFirst();
    await Promise.all([first, lone]);
    expect(order).toEqual(['joined', 'alone']);
});

it('gives a job the further places that it wants only while they are free and nobody waits', async () => {
    const { together } = createTurns(3);
    const placesOf = (needs, wants) => together(async places => places, needs, wants);
    expect(await placesOf(1, 2)).toBe(2);
    expect(await Promise.all([placesOf(2), placesOf(1, 3)])).toEqual([2, 1]);
    expect(await Promise.all([placesOf(3), placesOf(1, 3), placesOf(2)])).toEqual([3, 1, 2]);
});
