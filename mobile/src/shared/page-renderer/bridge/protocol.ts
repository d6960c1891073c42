import type { FaultRecord } from '@facing/contract';
import type { DocumentSummary } from '@facing/documents/model';
import type { PdfAssetFolder } from '@facing/documents/pdf';
import type { PageContent, Size } from '@facing/engine/page';

/** The most that one message carries of a file. */
export const RANGE_BYTES = 1024 * 1024;

/** All that the web view needs to open a file, so that a fresh one can take over any job. */
export interface RemoteFile {
    id: number;
    kind: 'pdf' | 'djvu';
    size: number;
    password?: string;
}

export interface Results {
    summary: DocumentSummary;
    pageSize: Size;
    text: PageContent | null;
    /** A JPEG in base64. */
    picture: string;
}

export interface Job {
    id: number;
    task: keyof Results;
    file: RemoteFile;
    index: number;
    /** The files that are still open. The web view lets go of the others. */
    openIds: number[];
}

export type Outcome = { result: Results[keyof Results] } | { fault: FaultRecord };

/** What the web view calls in the app. Everything crosses as JSON, and bytes as base64. */
export interface AppCalls {
    /** Answers when there is work. `fresh` marks a page's first call: whatever the page before it was doing is lost. */
    nextJob(fresh: boolean): Promise<Job>;
    finishJob(id: number, outcome: Outcome): Promise<void>;
    readRange(fileId: number, offset: number, length: number): Promise<string>;
    readAsset(folder: PdfAssetFolder, name: string): Promise<string>;
}
