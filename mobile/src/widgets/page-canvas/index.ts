export { preparePage } from './model/page-picture';
export { PageCanvas, type PageCanvasHandle } from './ui/PageCanvas';
export { PageStatus } from './ui/PageStatus';
