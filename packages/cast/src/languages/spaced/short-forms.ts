import { capitalize, listOf, pushTo } from '../../core/collections';

/** Reads a table written as `full:short,short`, and gives the full names of each short one. */
export function shortFormsOf(table: string): Map<string, string[]> {
    const fullForms = new Map<string, string[]>();
    for (const [full, shorts] of listOf(table).map(row => row.split(':')))
        for (const short of shorts.split(',')) pushTo(fullForms, capitalize(short), capitalize(full));
    return fullForms;
}
