export type FaultCode =
    // Languages and models. `details.language` names the language where one is known.
    | 'PACK_MISSING'
    | 'PACK_DAMAGED'
    | 'LANGUAGE_UNKNOWN'
    | 'LANGUAGE_UNSUPPORTED'
    | 'SAME_LANGUAGE'
    | 'REVIEW_NEEDED'
    | 'TRANSLATION_FAILED'
    // Downloads and storage. `details.status` is the HTTP status of a refusal.
    | 'OFFLINE'
    | 'DOWNLOAD_REFUSED'
    | 'DOWNLOAD_CORRUPT'
    | 'NO_SPACE'
    // Opening files. `details.limit` is the limit that was passed.
    | 'FILE_EMPTY'
    | 'FILE_UNSUPPORTED'
    | 'FILE_CORRUPT'
    | 'FILE_PROTECTED'
    | 'FILE_TOO_LARGE'
    | 'FILE_HAS_NO_TEXT'
    | 'ENCODING_UNKNOWN'
    | 'TOO_MANY_PAGES'
    | 'TOO_MANY_PIXELS'
    | 'PASSWORD_NEEDED'
    | 'PASSWORD_WRONG'
    | 'EXPORT_UNSUPPORTED'
    // Tiers and the backend.
    | 'DAILY_LIMIT'
    | 'SHORTCUT_LIMIT'
    | 'TIER_REQUIRED'
    | 'ALLOWANCE_EMPTY'
    | 'PROOF_REFUSED'
    | 'BAD_REQUEST'
    | 'RATE_LIMITED'
    | 'SERVER_BUSY'
    | 'SERVER_FAILED'
    | 'TIMEOUT'
    | 'CANCELLED'
    | 'UNEXPECTED';

export type FaultDetails = Record<string, string | number>;

/** A fault as plain data, which survives workers, web views and the database. */
export interface FaultRecord {
    code: FaultCode;
    message: string;
    details: FaultDetails;
}

/** A failure that users meet. The app words it from `code`; `message` is one English line that names the cause and holds none of the user's text. */
export class Fault extends Error {
    override readonly name = 'Fault';

    constructor(
        readonly code: FaultCode,
        message: string,
        readonly details: FaultDetails = {},
    ) {
        super(message);
    }
}

export function isFault(error: unknown, ...codes: FaultCode[]): error is Fault {
    return error instanceof Fault && (codes.length === 0 || codes.includes(error.code));
}

export function recordFault(error: unknown): FaultRecord {
    if (isFault(error)) return { code: error.code, message: error.message, details: error.details };
    return { code: 'UNEXPECTED', message: error instanceof Error ? error.message : String(error), details: {} };
}

export function reviveFault({ code, message, details }: FaultRecord): Fault {
    return new Fault(code, message, details);
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal?: AbortSignal): void {
    if (signal?.aborted) throw new Fault('CANCELLED', 'Cancelled.');
}

/** Stops waiting once the signal fires. The work itself goes on, for whoever needs it next. */
export function unlessCancelled<Result>(work: Promise<Result>, signal?: AbortSignal): Promise<Result> {
    return new Promise((resolve, reject) => {
        const cancel = (): void => reject(new Fault('CANCELLED', 'Cancelled.'));
        if (signal?.aborted) cancel();
        signal?.addEventListener('abort', cancel);
        void work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
    });
}
