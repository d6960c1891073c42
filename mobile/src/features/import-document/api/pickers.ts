import { Platform } from 'react-native';
import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { inNaturalOrder } from '@facing/documents/natural-order';
import { toByteArray } from 'base64-js';

import { type Arrival, arrivalOfText, arrivalsOfFiles, datedTitle } from '../model/arrivals';

export type Source = 'camera' | 'photos' | 'files' | 'paste';

/** No arrivals: the user backed out, or the clipboard is empty. */
export type Picked = Arrival[] | 'denied';

const PICTURES: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function arrivalsOfPictures({ assets }: ImagePicker.ImagePickerResult): Arrival[] {
    // A phone names its photos by number or by id, which tells a reader nothing.
    return arrivalsOfFiles((assets ?? []).map(({ uri, fileName }) => ({ uri, mimeType: 'image/*', name: Platform.OS === 'web' ? fileName : null })));
}

async function camera(): Promise<Picked> {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    return arrivalsOfPictures(await ImagePicker.launchCameraAsync(PICTURES));
}

/** The system's picker needs no permission, though a managed or restricted phone can still refuse it. */
async function photos(): Promise<Picked> {
    return arrivalsOfPictures(await ImagePicker.launchImageLibraryAsync({ ...PICTURES, allowsMultipleSelection: true, orderedSelection: true }));
}

/** Any file may be picked: its type is judged from its bytes. */
async function documents(): Promise<Picked> {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false, copyToCacheDirectory: Platform.OS === 'ios' });
    return arrivalsOfFiles(inNaturalOrder(assets ?? []));
}

async function clipboard(): Promise<Picked> {
    const picture = (await Clipboard.hasImageAsync()) && (await Clipboard.getImageAsync({ format: 'png' }));
    if (picture) return [{ items: [{ bytes: toByteArray(picture.data.split(',')[1]) }], title: datedTitle('image') }];
    const text = await Clipboard.getStringAsync();
    return text.trim() ? [arrivalOfText(text)] : [];
}

const PICKERS: Record<Source, () => Promise<Picked>> = { camera, photos, files: documents, paste: clipboard };

export async function pickFrom(source: Source): Promise<Picked> {
    try {
        return await PICKERS[source]();
    } catch (error) {
        if (/permission/i.test(String((error as { code?: string }).code))) return 'denied';
        throw error;
    }
}
