import { Fault } from '@facing/contract';

import { MAX_PAGES } from './document';

export function tooManyPages(): Fault {
    return new Fault('TOO_MANY_PAGES', `The document has more than ${MAX_PAGES} pages.`, { limit: MAX_PAGES });
}

export function checkPageIndex(index: number, pageCount: number): void {
    if (!Number.isInteger(index) || index < 0 || index >= pageCount) throw new RangeError(`There is no page ${index} among ${pageCount}.`);
}
