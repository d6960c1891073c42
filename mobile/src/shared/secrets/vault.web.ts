import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Vault } from './types';

/** A browser has no keychain: the origin's storage is as private as it gets. */
export const vault: Vault = {
    get: key => AsyncStorage.getItem(`vault.${key}`),
    set: (key, value) => AsyncStorage.setItem(`vault.${key}`, value),
    remove: key => AsyncStorage.removeItem(`vault.${key}`),
};
