import { displayWidth } from '../flowing';
import { child, descendants, element, isElement, localName, removeChildren, textOf, visit, type XmlElement } from '../xml';
import type { Scanned } from './package';

const SHAPE_TEXT = 'p:txBody';
/** Tables and SmartArt have no automatic fit, so their runs are given smaller sizes. */
const SIZED_BY_RUN = ['a:tbl', 'dsp:txBody'];
const FULL_SCALE = 100_000;
/** In hundredths of a point. */
const SIZE = { default: 1_800, smallest: 600 };
const SHRINK = { fromGrowth: 1.15, smallest: 0.5, bilingual: 0.6 };

function widthOf(frame: XmlElement): number {
    return displayWidth(descendants(frame, 't').map(textOf).join(''));
}

/** A slide cannot grow, so text that has become longer is made smaller. Measures the parts now, before they are translated. */
export function slideFitter(roots: XmlElement[]): Scanned['finish'] {
    const widths = new Map<XmlElement, number>();
    for (const root of roots) visit(root, node => (node.name === SHAPE_TEXT || SIZED_BY_RUN.includes(node.name)) && widths.set(node, widthOf(node)));
    return (root, { bilingual }) =>
        visit(root, node => {
            if (node.attributes.vert === 'eaVert') node.attributes.vert = 'horz';
            const before = widths.get(node);
            const growth = before ? widthOf(node) / before : 1;
            if (growth <= SHRINK.fromGrowth) return;
            const scale = Math.max(SHRINK.smallest, Math.min(bilingual ? SHRINK.bilingual : 1, growth ** -0.5));
            (node.name === SHAPE_TEXT ? scaleShape : scaleRuns)(node, scale);
        });
}

/** PowerPoint refits text only when it is edited, so the scale is stated. */
function scaleShape(text: XmlElement, scale: number): void {
    const frame = child(text, 'bodyPr');
    if (!frame) return;
    const before = Number(child(frame, 'normAutofit')?.attributes.fontScale) || FULL_SCALE;
    removeChildren(frame, fit => /autofit$/i.test(fit.name));
    const afterWarp = frame.children.findIndex(node => isElement(node) && localName(node) === 'prstTxWarp') + 1;
    frame.children.splice(afterWarp, 0, element('a:normAutofit', { fontScale: `${Math.round(before * scale)}` }));
}

function scaleRuns(frame: XmlElement, scale: number): void {
    visit(frame, node => {
        if ((node.name === 'a:r' || node.name === 'a:br') && !child(node, 'rPr')) node.children.unshift(element('a:rPr'));
        if (node.name !== 'a:rPr' && node.name !== 'a:endParaRPr') return;
        node.attributes.sz = `${Math.max(SIZE.smallest, Math.round((Number(node.attributes.sz) || SIZE.default) * scale))}`;
    });
}
