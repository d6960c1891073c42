import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, toastFault } from '@/shared/ui';

interface CopyableTextProps {
    label: string;
    text: string;
    copyLabel: string;
    prominent?: boolean;
}

export function CopyableText({ label, text, copyLabel, prominent }: CopyableTextProps): ReactElement {
    const { t } = useTranslation('viewer');
    const [copied, setCopied] = useState<string | null>(null);
    const isCopied = copied === text;
    return (
        <View className="rounded border border-line bg-page pb-3 pl-3">
            <View className="flex-row flex-wrap items-center justify-between">
                <AppText variant="label" colour="ink-faint" style={{ flexShrink: 1 }}>
                    {label}
                </AppText>
                <ActionButton
                    label={t(isCopied ? 'passage.copied' : 'passage.copy')}
                    accessibilityLabel={isCopied ? undefined : copyLabel}
                    icon={isCopied ? 'checkmark' : 'copy-outline'}
                    kind="quiet"
                    small
                    onPress={() => setStringAsync(text).then(done => done && setCopied(text), toastFault)}
                />
            </View>
            <View className="pr-3">
                <AppText variant={prominent ? 'strong' : 'book'} selectable>
                    {text}
                </AppText>
            </View>
        </View>
    );
}
