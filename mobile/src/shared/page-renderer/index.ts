export { PageRendererHost } from './PageRendererHost';
export { PdfOriginalPage, SHOWS_NATIVE_PDF } from './PdfOriginalPage';
