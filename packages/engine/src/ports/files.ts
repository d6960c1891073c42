/** Random access to a file, so that a large one is never held whole. */
export interface ByteSource {
    size: number;
    /** Returns fewer bytes only at the end of the file. */
    read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteSink {
    write(chunk: Uint8Array): Promise<void>;
    close(): Promise<void>;
}

/** A folder on the host. Paths are relative and use `/`. Writing creates missing folders, and a full disk is a NO_SPACE fault. */
export interface FileStore {
    /** Null when there is no such file. */
    size(path: string): Promise<number | null>;
    read(path: string): Promise<Uint8Array>;
    source(path: string): Promise<ByteSource>;
    /** The file appears whole or not at all. */
    write(path: string, bytes: Uint8Array): Promise<void>;
    /** Writes after what the file already holds. */
    append(path: string): Promise<ByteSink>;
    /** Replaces a file at `to`. */
    move(from: string, to: string): Promise<void>;
    /** Removes a file or a whole folder, if it is there. */
    remove(path: string): Promise<void>;
    /** The names in a folder; none if it is missing. */
    list(path: string): Promise<string[]>;
    /** Lower-case hex, computed without reading the file into memory. */
    sha256(path: string): Promise<string>;
    freeBytes(): Promise<number>;
    /** What this host's model runtimes open the file by. */
    locate(path: string): string;
}
