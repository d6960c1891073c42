import type { PdfOriginalPageProps } from './types';

/** Browsers have no react-native-pdf; the viewer shows the drawn page there. */
export const SHOWS_NATIVE_PDF: boolean = false;

export function PdfOriginalPage(_props: PdfOriginalPageProps): null {
    return null;
}
