import type { GlossaryTerm, LanguageCode } from '@facing/contract';

import { type CastRequest, findCast } from '../find-cast';

/** Runs a text with one paragraph a line. `genders` and `aliases` are keyed by each row's name. */
export async function castOf(src: LanguageCode, text: string, more: Partial<CastRequest> = {}) {
    const texts = text.split('\n').map(line => line.trim());
    const { names, speakers } = await findCast({ texts, src, dst: 'en', ...more });
    return {
        names,
        speakers,
        originals: names.map(name => name.original).sort(),
        genders: Object.fromEntries(names.map(name => [name.original, name.gender])),
        aliases: Object.fromEntries(names.map(name => [name.original, name.aliases])),
    };
}

export function term(original: string, more: Partial<GlossaryTerm> = {}): GlossaryTerm {
    return { original, gender: 'unknown', spelling: 'keep', ...more };
}
