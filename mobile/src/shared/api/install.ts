import { Platform } from 'react-native';
import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { vault } from '../secrets';

const INSTALL_KEY = 'install-id';
const DEVICE_KEY = 'device-id';

async function keptId(stored: string | null, keep: (id: string) => Promise<void>): Promise<string> {
    const id = stored ?? randomUUID();
    if (stored === null) await keep(id);
    return id;
}

export async function installId(): Promise<string> {
    return keptId(await AsyncStorage.getItem(INSTALL_KEY), id => AsyncStorage.setItem(INSTALL_KEY, id));
}

/** Outlives a reinstall, so that the server grants one pass to a device. */
export async function deviceId(): Promise<string> {
    if (Platform.OS === 'android') return digestStringAsync(CryptoDigestAlgorithm.SHA256, getAndroidId());
    return keptId(await vault.get(DEVICE_KEY), id => vault.set(DEVICE_KEY, id));
}
