const NUMBER_WIDTH = 20;

/** "page 2" before "page 10", whatever the case, and a folder's files together. */
export function inNaturalOrder<Item extends { name: string }>(items: Item[]): Item[] {
    const keyed = items.map(item => ({ item, key: sortKey(item.name) }));
    return keyed.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key))).map(({ item }) => item);
}

function sortKey(name: string): string {
    return name
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\.[a-z]+$/, '')
        .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'))
        .replaceAll('/', '\0');
}
