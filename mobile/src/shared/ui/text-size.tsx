import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_GROWTH } from '../theme';

type Place = keyof typeof TEXT_GROWTH;

/** In points, at the usual text size. */
const NARROWEST_PAIR = 300;

const PlaceContext = createContext<Place>('content');

/** Text inside follows the system's size only as far as this place has room. */
export function TextPlace({ place, children }: { place: Place; children: ReactNode }): ReactElement {
    return <PlaceContext value={place}>{children}</PlaceContext>;
}

export function useTextGrowth(): number {
    return TEXT_GROWTH[useContext(PlaceContext)];
}

/** Whether the screen, counted in letters, is too narrow for two things side by side. */
export function useCramped(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROWEST_PAIR;
}
