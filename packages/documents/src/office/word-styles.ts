import { attribute, child, childrenNamed, type XmlElement } from '../xml';

const MAX_STYLE_CHAIN = 20;
const BODY_TEXT_LEVEL = 9;

export const valueOf = (property: XmlElement | undefined): string | undefined => attribute(property, 'val');

export interface WordStyles {
    /** A paragraph's or a run's property: its own, or else its style's. */
    property(owner: XmlElement, name: string): XmlElement | undefined;
    /** 0 for the highest headings; null for body text. */
    headingLevel(paragraph: XmlElement): number | null;
    /** Built-in styles have these English names in every language of Word. */
    styleName(paragraph: XmlElement): string;
}

export function readStyles(root: XmlElement | undefined): WordStyles {
    const styles = new Map(childrenNamed(root, 'style').map(style => [attribute(style, 'styleId') ?? '', style]));
    const styleOf = (reference: XmlElement | undefined): XmlElement | undefined => reference && styles.get(valueOf(reference) ?? '');
    const styleName = (paragraph: XmlElement): string => valueOf(child(styleOf(child(paragraph, 'pPr', 'pStyle')), 'name'))?.toLowerCase() ?? '';

    function property(owner: XmlElement, name: string): XmlElement | undefined {
        const [list, reference] = owner.name === 'w:p' ? ['w:pPr', 'w:pStyle'] : ['w:rPr', 'w:rStyle'];
        let found = child(owner, list, name);
        let style = styleOf(child(owner, list, reference));
        for (let step = 0; !found && style && step < MAX_STYLE_CHAIN; step++) {
            found = child(style, list, name);
            style = styleOf(child(style, 'basedOn'));
        }
        return found;
    }

    function headingLevel(paragraph: XmlElement): number | null {
        const named = /^heading (\d)$/.exec(styleName(paragraph))?.[1];
        const level = Number(valueOf(property(paragraph, 'w:outlineLvl')) ?? (named ? Number(named) - 1 : BODY_TEXT_LEVEL));
        return level < BODY_TEXT_LEVEL ? level : null;
    }

    return { property, headingLevel, styleName };
}
