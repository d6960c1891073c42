import { ScrollView } from 'react-native';
import type { ReactElement } from 'react';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { FacingPages } from './FacingPages';
import { useCramped } from './text-size';

export function EmptyView({ message, action }: { message: string; action?: ActionButtonProps }): ReactElement {
    const cramped = useCramped();
    return (
        <ScrollView contentContainerClassName="grow items-center justify-center gap-6 p-8">
            {!cramped && <FacingPages />}
            <AppText colour="ink-soft" centred>
                {message}
            </AppText>
            {action && <ActionButton {...action} />}
        </ScrollView>
    );
}
