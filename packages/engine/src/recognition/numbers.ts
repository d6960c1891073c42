export function sum(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

export function clamp(value: number, least: number, most: number): number {
    return Math.min(most, Math.max(least, value));
}

/** The value that `share` of the items' weight lies below; 0 when there are no items. */
export function quantile<Item>(items: readonly Item[], share: number, value: (item: Item) => number, weight: (item: Item) => number = () => 1): number {
    const sorted = items.map(item => ({ value: value(item), weight: weight(item) })).sort((a, b) => a.value - b.value);
    let left = share * sum(sorted.map(item => item.weight));
    return sorted.find(item => (left -= item.weight) <= 0)?.value ?? 0;
}

export function bestOf<Item>(items: readonly Item[], score: (item: Item) => number): Item {
    return items.map(item => ({ item, score: score(item) })).reduce((best, next) => (next.score > best.score ? next : best)).item;
}

/** The turn from one direction to another, between -180 and 180 degrees. */
export function angleBetween(from: number, to: number): number {
    return ((((to - from) % 360) + 540) % 360) - 180;
}

/** Sorts `count` items into sets, as they are joined pair by pair. */
export function createSets(count = 0): { add(): number; join(a: number, b: number): void; gather<Item>(items: readonly Item[]): Item[][] } {
    const parents = Array.from({ length: count }, (_, index) => index);
    const rootOf = (index: number): number => {
        while (parents[index] !== index) index = parents[index] = parents[parents[index]];
        return index;
    };
    return {
        add: () => parents.push(parents.length) - 1,
        join: (a, b) => void (parents[rootOf(a)] = rootOf(b)),
        gather<Item>(items: readonly Item[]) {
            const sets = new Map<number, Item[]>();
            items.forEach((item, index) => sets.get(rootOf(index))?.push(item) ?? sets.set(rootOf(index), [item]));
            return [...sets.values()];
        },
    };
}
