import type { ReactElement } from 'react';

import { GoneView } from '@/shared/ui';

export function NotFoundPage(): ReactElement {
    return <GoneView />;
}
