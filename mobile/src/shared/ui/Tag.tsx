import { View } from 'react-native';
import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function Tag({ label, accent }: { label: string; accent?: boolean }): ReactElement {
    return (
        <View className={`rounded border px-1.5 ${accent ? 'border-lime bg-lime' : 'border-line'}`}>
            <AppText variant="label" colour={accent ? 'on-lime' : 'ink-soft'}>
                {label}
            </AppText>
        </View>
    );
}
