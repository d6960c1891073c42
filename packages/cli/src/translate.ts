import { runCommand } from './run-command';
import { readSettings } from './translating/options';
import { translateFiles } from './translating/translate-files';

await runCommand(async () => {
    if (!(await translateFiles(readSettings(process.argv.slice(2))))) process.exitCode = 1;
});
