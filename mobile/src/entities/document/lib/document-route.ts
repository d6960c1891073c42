import type { Href } from 'expo-router';

import { ROUTES } from '@/shared/routes';

import type { LibraryDocument } from '../model/types';

export function documentRoute({ id, layout }: Pick<LibraryDocument, 'id' | 'layout'>): Href {
    return layout === 'flowing' ? ROUTES.book(id) : ROUTES.viewer(id);
}
