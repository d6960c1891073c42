import { startBackend } from '@facing/api';
import { testModelsFolder } from '@facing/node-host/test-models';

import { exportWeb } from '../../scripts/web/export';
import { serveWeb } from '../../scripts/web/server';
import { exportedSite } from '../../scripts/web/site';

const TEST_THREADS = 2;

/** Builds and serves the real export and the real backend with the test models, unless E2E_URL names a running app. */
export default async function serveApp(): Promise<(() => Promise<void>) | undefined> {
    if (process.env.E2E_URL) return undefined;
    const [folder, models] = await Promise.all([exportWeb(), testModelsFolder()]);
    const backend = await startBackend({ port: 0, models, threads: TEST_THREADS, dataFolder: null, development: true, passesPerAddress: 1_000 });
    const { url, close } = await serveWeb({ port: 0, site: exportedSite(folder), models, backendUrl: backend.url, threads: TEST_THREADS });
    process.env.E2E_URL = url;
    return () => {
        close();
        return backend.close();
    };
}
