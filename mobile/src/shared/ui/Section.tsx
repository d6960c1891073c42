import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
    return (
        <View className="gap-2">
            <AppText variant="label" colour="ink-faint" role="heading">
                {label}
            </AppText>
            {children}
        </View>
    );
}
