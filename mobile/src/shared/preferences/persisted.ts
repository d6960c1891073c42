import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & { load(): Promise<void> };

/** A store kept in AsyncStorage. It holds `defaults` until `load` has run, and must not be set before. */
export function persistedStore<State extends object>(name: string, defaults: State): PersistedStore<State> {
    const store = create<State>()(persist(() => defaults, { name, version: 1, skipHydration: true, storage: createJSONStorage(() => AsyncStorage) }));
    return Object.assign(store, { load: async () => store.persist.rehydrate() });
}
