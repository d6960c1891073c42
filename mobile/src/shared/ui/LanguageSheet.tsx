import { View } from 'react-native';
import { LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '@facing/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageName } from '../i18n';
import { LinkRow } from './LinkRow';
import { Sheet } from './Sheet';

interface LanguageSheetProps {
    open: boolean;
    title: string;
    value: LanguageCode | null;
    onPick: (language: LanguageCode) => void;
    onClose: () => void;
}

export function LanguageSheet({ open, title, value, onPick, onClose }: LanguageSheetProps): ReactElement {
    // Names follow the interface language.
    useTranslation();
    const pick = (code: LanguageCode): void => {
        onClose();
        onPick(code);
    };
    return (
        <Sheet open={open} title={title} onClose={onClose}>
            <View className="gap-2">
                {LANGUAGE_CODES.map(code => (
                    <LinkRow
                        key={code}
                        title={languageName(code)}
                        detail={LANGUAGES[code].ownName}
                        chosen={code === value}
                        trailingIcon={null}
                        onPress={() => pick(code)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
