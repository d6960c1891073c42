import { testModelsFolder } from '@facing/node-host/test-models';

import { exportWeb } from '../../scripts/web/export';
import { serveWeb } from '../../scripts/web/server';
import { exportedSite } from '../../scripts/web/site';

const TEST_THREADS = 2;

/** Builds and serves the real export with the test models, unless E2E_URL names a running app. */
export default async function serveApp(): Promise<(() => void) | undefined> {
    if (process.env.E2E_URL) return undefined;
    const [folder, models] = await Promise.all([exportWeb(), testModelsFolder()]);
    const { url, close } = await serveWeb({ port: 0, site: exportedSite(folder), models, threads: TEST_THREADS });
    process.env.E2E_URL = url;
    return close;
}
