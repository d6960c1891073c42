import * as SecureStore from 'expo-secure-store';

import type { Vault } from './types';

const ON_THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
    get: key => SecureStore.getItemAsync(key, ON_THIS_DEVICE),
    set: (key, value) => SecureStore.setItemAsync(key, value, ON_THIS_DEVICE),
    remove: key => SecureStore.deleteItemAsync(key, ON_THIS_DEVICE),
};
