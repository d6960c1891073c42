import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

const MOST_PICTURES = 100;
const MOST_FILES = 20;

/** Types that iOS knows. */
const SYSTEM_TYPES = [
    'public.image',
    'public.plain-text',
    'public.zip-archive',
    'com.adobe.pdf',
    'org.idpf.epub-container',
    'org.openxmlformats.wordprocessingml.document',
    'org.openxmlformats.presentationml.presentation',
];

/** Types that it has to be told of. */
const IMPORTED_TYPES = [
    { id: 'com.lizardtech.djvu', name: 'DjVu document', extensions: ['djvu', 'djv'] },
    { id: 'org.gribuser.fictionbook', name: 'FictionBook', extensions: ['fb2'] },
    { id: 'cx.c3.cbz-archive', name: 'Comic book archive', extensions: ['cbz'] },
];

const MEDIA_TYPES = [
    'image/*',
    'text/plain',
    'application/pdf',
    'application/epub+zip',
    'application/x-fictionbook',
    'application/x-fictionbook+xml',
    'application/vnd.comicbook+zip',
    'application/x-cbz',
    'application/zip',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    // What Android calls a file whose extension it does not know, such as FB2.
    'application/octet-stream',
];

const SHARE_SHEET = {
    iosActivationRules: {
        NSExtensionActivationSupportsImageWithMaxCount: MOST_PICTURES,
        NSExtensionActivationSupportsFileWithMaxCount: MOST_FILES,
        NSExtensionActivationSupportsText: true,
    },
    // A file is judged by its bytes, whatever the sender calls it.
    androidIntentFilters: ['*/*'],
    androidMultiIntentFilters: ['*/*'],
};

/** Offers the app in the share sheet and under "Open with". */
const withSharing: ConfigPlugin = config => {
    const infoPlist = {
        ...config.ios?.infoPlist,
        // iOS then hands over a copy in Documents/Inbox, and the app never reads outside its own folders.
        LSSupportsOpeningDocumentsInPlace: false,
        CFBundleDocumentTypes: [
            {
                CFBundleTypeName: 'Document to translate',
                LSHandlerRank: 'Alternate',
                LSItemContentTypes: [...SYSTEM_TYPES, ...IMPORTED_TYPES.map(type => type.id)],
            },
        ],
        UTImportedTypeDeclarations: IMPORTED_TYPES.map(({ id, name, extensions }) => ({
            UTTypeIdentifier: id,
            UTTypeDescription: name,
            UTTypeConformsTo: ['public.data', 'public.content'],
            UTTypeTagSpecification: { 'public.filename-extension': extensions },
        })),
    };
    const openWith = { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content' }, ...MEDIA_TYPES.map(mimeType => ({ mimeType }))] };
    const android = { ...config.android, intentFilters: [...(config.android?.intentFilters ?? []), openWith] };
    return withPlugins({ ...config, ios: { ...config.ios, infoPlist }, android }, [['expo-share-intent', SHARE_SHEET]]);
};

export default withSharing;
