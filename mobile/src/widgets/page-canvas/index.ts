export { PageCanvas, type PageCanvasHandle } from './ui/PageCanvas';
export { PageStatus } from './ui/PageStatus';
