import { createPagedOpeners } from '../../page-renderer/paged-openers';
import { createDesk } from '../desk/create-desk';
import { LIBRARY_FOLDER } from '../folders';
import { readAppAsset } from './app-assets';
import { webImaging } from './imaging';
import { bytesOf } from './opfs';
import { connect } from './rpc';
import { createWorkerFileStore } from './worker-file-store';
import type { DeskWorker, FontUrls, Recognizing } from './workers';

const files = createWorkerFileStore(LIBRARY_FOLDER);
const readAsset = async (url: string): Promise<Uint8Array> => bytesOf(await readAppAsset(url));

let engine: Recognizing;
let fontUrls: FontUrls;

connect(self as never, {
    ...createDesk({
        files,
        imaging: webImaging,
        fonts: { read: face => readAsset(fontUrls[face]) },
        // The picture stays here, and the engine calls back for the parts that it reads.
        recognize: (picture, options) =>
            engine.recognize(
                { width: picture.width, height: picture.height, sample: (region, size) => picture.sample(region, size), release: () => undefined },
                options,
            ),
        ...createPagedOpeners({ imaging: webImaging, readAsset }),
    }),
    async start(port, fonts) {
        engine = connect<Recognizing>(port).remote;
        fontUrls = fonts;
    },
    sha256: files.sha256,
    async appendBytes(path, bytes) {
        const sink = await files.append(path);
        await sink.write(bytes).finally(sink.close);
    },
} satisfies DeskWorker);
