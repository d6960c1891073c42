import { View } from 'react-native';
import type { ReactElement } from 'react';

export function ProgressLine({ fraction, label }: { fraction: number; label: string }): ReactElement {
    const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
    return (
        <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} className="h-1 bg-line">
            <View className="h-1 bg-lime-ink" style={{ width: `${percent}%` }} />
        </View>
    );
}
