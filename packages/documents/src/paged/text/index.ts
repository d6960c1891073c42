export { Paper } from './paper';
export { readTextLayer } from './read-page';
export { ASCENT, COLUMN_BASELINE, DESCENT, type PageRun, quantileOf, turnBox, UNSPACED } from './runs';
