export const knob = (name: string, value: number): number => (globalThis as { KNOBS?: Record<string, number> }).KNOBS?.[name] ?? value;
export const trace = (...what: unknown[]): void => (globalThis as { TRACE?: (...what: unknown[]) => void }).TRACE?.(...what);
