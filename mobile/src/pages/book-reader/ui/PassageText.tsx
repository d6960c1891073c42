import { Text, type TextStyle } from 'react-native';
import type { SpanStyle, StyledText } from '@facing/contract';
import type { BlockRole } from '@facing/engine/page';
import type { ReactElement } from 'react';

import { type ColourName, TYPE_SCALE, TYPEFACES } from '@/shared/theme';
import { AppText } from '@/shared/ui';

import { runsOf } from '../lib/runs';

const ROLE_STYLES: Partial<Record<BlockRole, TextStyle>> = {
    heading: { ...TYPE_SCALE.heading, letterSpacing: 0 },
    caption: { ...TYPE_SCALE.small, letterSpacing: 0 },
};

function styleOf(styles: SpanStyle[], heading: boolean): TextStyle {
    const bold = heading || styles.includes('bold');
    const upright = bold ? TYPEFACES.bold : TYPEFACES.regular;
    const italic = bold ? TYPEFACES.boldItalic : TYPEFACES.italic;
    return { fontFamily: styles.includes('italic') ? italic : upright, ...(styles.includes('note') && { fontSize: TYPE_SCALE.label.fontSize }) };
}

interface PassageTextProps {
    passage: StyledText;
    role: BlockRole;
    /** Picks the right forms of Han characters, and the screen reader's voice. */
    language: string | null;
    colour: ColourName;
}

/** A book's markup only ever becomes these few styles: nothing in it runs, links out or loads. */
export function PassageText({ passage, role, language, colour }: PassageTextProps): ReactElement {
    const tags = language && { lang: language, accessibilityLanguage: language };
    return (
        <AppText variant="book" colour={colour} role={role === 'heading' ? 'heading' : undefined} selectable style={ROLE_STYLES[role]} {...tags}>
            {runsOf(passage).map(({ text, styles }, at) =>
                styles.length === 0 ? (
                    text
                ) : (
                    <Text key={at} style={styleOf(styles, role === 'heading')}>
                        {text}
                    </Text>
                ),
            )}
        </AppText>
    );
}
