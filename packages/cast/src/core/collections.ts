/** The entries of a list written as text. An underscore stands for a space inside an entry. */
export function listOf(text: string): string[] {
    return (text.match(/\S+/g) ?? []).map(entry => entry.replaceAll('_', ' '));
}

export function setOf(text: string): Set<string> {
    return new Set(listOf(text));
}

/** Maps every entry of each list to the value beside it. */
export function tableOf<T>(...rows: [value: T, entries: string | undefined][]): Map<string, T> {
    return new Map(rows.flatMap(([value, entries]) => listOf(entries ?? '').map(entry => [entry, value] as const)));
}

/** Reads a table written as `key:value key:value`. */
export function pairsOf(text: string): Map<string, string> {
    return new Map(listOf(text).map(pair => pair.split(':') as [string, string]));
}

/** A regular expression's source that matches any of the entries, longest first. They hold no special characters. */
export function anyOf(entries: Iterable<string>): string {
    return `(?:${[...entries].sort((a, b) => b.length - a.length).join('|')})`;
}

export function addTo<K>(totals: Map<K, number>, key: K, amount = 1): void {
    totals.set(key, (totals.get(key) ?? 0) + amount);
}

export function pushTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
    const list = lists.get(key);
    if (list) list.push(value);
    else lists.set(key, [value]);
}

/** Of equals, the first. */
export function maxBy<T>(items: Iterable<T>, scoreOf: (item: T) => number): T | undefined {
    let best: { item: T; score: number } | undefined;
    for (const item of items) {
        const score = scoreOf(item);
        if (!best || score > best.score) best = { item, score };
    }
    return best?.item;
}

export function topKeys<K>(totals: Map<K, number>, count: number): K[] {
    return [...totals.keys()].sort((a, b) => totals.get(b)! - totals.get(a)!).slice(0, count);
}

export function memoize<K, V>(compute: (key: K) => V): (key: K) => V {
    const results = new Map<K, V>();
    return key => {
        if (!results.has(key)) results.set(key, compute(key));
        return results.get(key)!;
    };
}

export function capitalize(word: string): string {
    return word.charAt(0).toUpperCase() + word.slice(1);
}
