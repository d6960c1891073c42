import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export interface NoticeAction {
    label: string;
    onPress: () => void;
}

interface NoticeProps {
    message: string;
    detail?: string;
    failure?: boolean;
    icon?: IconName;
    /** The first is the main one. */
    actions?: NoticeAction[];
    children?: ReactNode;
}

export function Notice({ message, detail, failure, icon, actions = [], children }: NoticeProps): ReactElement {
    return (
        <View role={failure ? 'alert' : 'status'} className={`gap-3 rounded border bg-surface p-3 ${failure ? 'border-coral' : 'border-line'}`}>
            <View className="flex-row gap-2">
                <Glyph name={icon ?? (failure ? 'alert-circle-outline' : 'information-circle-outline')} colour={failure ? 'coral' : 'lime-ink'} />
                <View className="flex-1 gap-1">
                    <AppText variant="choice">{message}</AppText>
                    {!!detail && (
                        <AppText variant="small" colour="ink-soft">
                            {detail}
                        </AppText>
                    )}
                </View>
            </View>
            {children}
            {actions.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {actions.map((action, index) => (
                        <ActionButton key={action.label} {...action} kind={index === 0 ? 'main' : 'outline'} small fill />
                    ))}
                </View>
            )}
        </View>
    );
}
