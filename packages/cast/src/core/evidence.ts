import type { Lean, Sex } from './types';

export const MALE = 1;
export const FEMALE = -1;

/** Weights of evidence for a gender. `enough` settles it when little speaks against it. */
export const GENDER = { certain: 20, enough: 3, likely: 2, hint: 1 } as const;

/** Weights of evidence that a name is a person's. `enough` earns a row. */
export const PERSON = { enough: 3, likely: 2, hint: 1, unlikely: -2, never: -1000 } as const;

/** Titles that go with a given name, and are never dropped from it. */
export const NOBLE = new Set(['sir', 'lord', 'lady']);

/** Kinship words that stay with one person, as a rank does. */
export const ELDERS = new Set(['aunt', 'uncle']);

export function sexOf(lean: Lean | undefined, atLeast = Number.MIN_VALUE): Sex | undefined {
    if (!lean || Math.abs(lean) < atLeast) return undefined;
    return lean > 0 ? 'male' : 'female';
}

export function differ<T>(a: T | undefined, b: T | undefined): boolean {
    return a !== undefined && b !== undefined && a !== b;
}
