import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { PdfAssetFolder } from '@facing/documents/pdf';

import { createDispatcher } from './bridge/dispatcher';

/** pdf.js's data files ship as the app's assets, and cross the bridge when a PDF needs one. */
async function readBundledAsset(folder: PdfAssetFolder, name: string): Promise<string> {
    const bundled = {
        cmaps: require.context('../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/),
        standard_fonts: require.context('../../../node_modules/pdfjs-dist/standard_fonts', false, /\.pfb$/),
        wasm: require.context('../../../node_modules/pdfjs-dist/wasm', false, /(jbig2|openjpeg)\.wasm$/),
    };
    const { localUri, uri } = await Asset.fromModule(bundled[folder]<number>(`./${name}`)).downloadAsync();
    return new File(localUri ?? uri).base64();
}

export const phoneDispatcher = createDispatcher(readBundledAsset);
