import { testModelsFolder } from '@facing/node-host/test-models';

import { runCommand } from './run-command';

await runCommand(async () => console.log(await testModelsFolder()));
