import { Pressable, type PressableProps } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
    className?: string;
    children: ReactNode;
}

/** Any area that can be pressed: at least a thumb tall, and dimmed while it is held. */
export function Touchable({ className = '', role = 'button', disabled, ...rest }: TouchableProps): ReactElement {
    return <Pressable {...rest} role={role} disabled={disabled} className={`min-h-target active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`} />;
}
