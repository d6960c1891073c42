export type DeliveryKind = 'share' | 'screen' | 'capture';

export type Refusal = 'bad-link' | 'out-of-reach' | 'web-address' | 'empty';

export interface DeliveredFile {
    uri: string;
    name?: string | null;
    mimeType?: string | null;
}

/** Something that another app or the system has handed over. */
export interface Delivery {
    /** The same each time that the same delivery is found, and safe as a file name. */
    key: string;
    sentAt: number;
    kind: DeliveryKind;
    files: DeliveredFile[];
    /** Counts only when there are no files. */
    text?: string | null;
    refusal?: Refusal;
    /** Removes the temporary copies, after which it is not found again. */
    discard?(): void;
}
