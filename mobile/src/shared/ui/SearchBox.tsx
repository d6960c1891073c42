import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { METRICS, TEXT_GROWTH, TYPE_SCALE, TYPEFACES, usePalette } from '../theme';
import { Glyph } from './Glyph';
import { SquareButton } from './SquareButton';

interface SearchBoxProps {
    label: string;
    value: string;
    onChange: (value: string) => void;
    autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    return (
        <View className={`flex-row items-center gap-2 rounded border bg-well pl-3 ${focused ? 'border-lime-ink' : 'border-line'}`}>
            <Glyph name="search" colour="ink-faint" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={palette['ink-faint']}
                value={value}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                autoFocus={autoFocus}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxFontSizeMultiplier={TEXT_GROWTH.frame}
                style={{
                    flex: 1,
                    minWidth: 0,
                    // The box's border shows the focus.
                    outlineStyle: 'solid',
                    outlineWidth: 0,
                    minHeight: METRICS.target + 2,
                    color: palette.ink,
                    fontFamily: TYPEFACES.regular,
                    fontSize: TYPE_SCALE.body.fontSize,
                }}
            />
            {value !== '' && <SquareButton icon="close" label={t('clear')} onPress={() => onChange('')} borderless />}
        </View>
    );
}
