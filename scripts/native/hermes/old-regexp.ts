// This Hermes lacks \p{…}. Babel rewrites literals; patterns built at run time are looked up in a table that a run on Node filled.
declare const LOWERED_PATTERNS: Record<string, [source: string, flags: string]>;
declare const onUnknownPattern: ((key: string) => void) | undefined;

const Native = RegExp;

function Lowering(pattern: string | RegExp, flags = typeof pattern === 'string' ? '' : pattern.flags): RegExp {
    if (typeof pattern !== 'string' || !flags.includes('u') || !/\\p\{/i.test(pattern)) return new Native(pattern, flags);
    const key = `/${pattern}/${flags}`;
    if (key in LOWERED_PATTERNS) return new Native(...LOWERED_PATTERNS[key]);
    if (typeof onUnknownPattern === 'function') onUnknownPattern(key);
    return new Native(pattern, flags);
}

Object.assign(globalThis, { RegExp: Object.assign(Lowering, { prototype: Native.prototype }) });

export {};
