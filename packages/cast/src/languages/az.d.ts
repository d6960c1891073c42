declare module 'az' {
    export interface Parse {
        /** Each OpenCorpora grammeme that applies, such as `Name`, `femn` or `nomn`. */
        tag: Record<string, unknown>;
        parser: string;
        score: number;
    }

    interface Morph {
        (word: string, options?: { parsers?: string[]; ignoreCase?: boolean; stutter?: number; typos?: number }): Parse[];
        init(done: (error: unknown) => void): void;
    }

    const Az: { Morph: Morph };
    export default Az;
}
