import { TextInput, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METRICS, TYPE_SCALE, TYPEFACES, usePalette } from '../theme';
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
    return (
        <View className="flex-row items-center gap-2 rounded border border-line bg-well pl-3">
            <Glyph name="search" colour="ink-faint" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={palette['ink-faint']}
                value={value}
                onChangeText={onChange}
                autoFocus={autoFocus}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={{
                    flex: 1,
                    minWidth: 0,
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
