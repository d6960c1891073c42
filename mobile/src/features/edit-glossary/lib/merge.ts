import { REQUEST_LIMITS } from '@facing/contract';
import { formsOf, type GlossaryRow, termOf } from '@facing/contract/names';

/** Makes `other` further forms of `kept`. Each form keeps the spelling that it had. */
export function mergeRows<Row extends GlossaryRow>(kept: Row, other: GlossaryRow): Row {
    const { customSpelling, aliasSpellings = [] } = termOf(other);
    const added = formsOf(other).filter(form => !formsOf(kept).includes(form));
    const aliases = [...kept.aliases, ...added].slice(0, REQUEST_LIMITS.aliases);
    const spellings = customSpelling ? [{ alias: other.original, spelling: customSpelling }, ...aliasSpellings] : [];
    const genderFrom = kept.gender === 'unknown' && !kept.genderChosen ? other : kept;
    return {
        ...kept,
        // Spellings of other forms apply only under a custom spelling, which here leaves the name itself as it is.
        ...(customSpelling && kept.spelling === 'keep' && { spelling: 'custom', customSpelling: kept.original }),
        aliases,
        aliasSpellings: [...kept.aliasSpellings, ...spellings.filter(({ alias }) => added.includes(alias) && aliases.includes(alias))],
        epithets: [...new Set([...kept.epithets, ...other.epithets])].slice(0, REQUEST_LIMITS.epithets),
        gender: genderFrom.gender,
        genderChosen: genderFrom.genderChosen,
        count: kept.count + other.count,
        firstChapter: Math.min(kept.firstChapter, other.firstChapter),
    };
}
