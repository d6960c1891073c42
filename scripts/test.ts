// npm test [-- STAGE...] runs every check, or the stages named.
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { CACHE, MOBILE, ROOT } from './lib/paths';
import { run, type RunOptions } from './lib/run';
import { ensureSystemTools } from './lib/system-tools';

interface Tally {
    passed: number;
    failed: number;
    skipped: number;
}

const REPORT = join(CACHE, 'test-report.json');
const PROJECTS = ['mobile', 'api', 'extension', 'scripts', 'bench', ...readdirSync(join(ROOT, 'packages')).map(name => `packages/${name}`)];

const sum = (tallies: Tally[], field: keyof Tally): number => tallies.reduce((total, tally) => total + tally[field], 0);

/** A program that passes or fails as a whole. */
function check(command: string, args: string[], options?: RunOptions): Promise<Tally> {
    return run(command, args, options).then(
        () => ({ passed: 1, failed: 0, skipped: 0 }),
        () => ({ passed: 0, failed: 1, skipped: 0 }),
    );
}

/** A runner that writes REPORT. One that fails outside any test still counts as a failure. */
async function suite<Report>(count: (report: Report) => Tally, command: string, args: string[], options?: RunOptions): Promise<Tally> {
    await rm(REPORT, { force: true });
    const exit = await check(command, args, options);
    if (!existsSync(REPORT)) return { passed: 0, failed: 1, skipped: 0 };
    const tally = count(JSON.parse(await readFile(REPORT, 'utf8')));
    return { ...tally, failed: Math.max(tally.failed, exit.failed) };
}

/** Vitest writes Jest's format. */
function countJest(report: Record<'numPassedTests' | 'numFailedTests' | 'numPendingTests', number>): Tally {
    return { passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests };
}

function countPlaywright({ stats }: { stats: Record<'expected' | 'flaky' | 'unexpected' | 'skipped', number> }): Tally {
    return { passed: stats.expected + stats.flaky, failed: stats.unexpected, skipped: stats.skipped };
}

const vitest = (...args: string[]): Promise<Tally> =>
    suite(countJest, 'vitest', ['run', '--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`, ...args]);

const STAGES: Record<string, (() => Promise<Tally>)[]> = {
    format: [() => check('prettier', ['--check', '--log-level', 'warn', '.'])],
    lint: [() => check('eslint', ['--max-warnings', '0', '.']), () => check('steiger', ['src'], { cwd: MOBILE })],
    types: PROJECTS.filter(folder => existsSync(join(ROOT, folder, 'tsconfig.json'))).map(folder => () => check('tsc', ['-p', folder])),
    packages: [() => check('tsx', ['packages/cli/src/test-models.ts']), () => vitest()],
    app: [() => suite(countJest, 'jest', ['--ci', '--maxWorkers=2', '--json', `--outputFile=${REPORT}`], { cwd: MOBILE })],
    native: [() => vitest('--config', 'scripts/native/vitest.config.ts')],
    browser: [
        () =>
            suite(countPlaywright, 'playwright', ['test', '--config', 'e2e/playwright.config.ts', '--reporter=list,json'], {
                env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
            }),
    ],
};
const NEED_TOOLS = ['packages', 'browser'];

async function runStages(names: string[]): Promise<Tally[]> {
    const unknown = names.find(name => !Object.hasOwn(STAGES, name));
    if (unknown) throw new Error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(', ')}.`);
    if (names.some(name => NEED_TOOLS.includes(name))) await ensureSystemTools();
    await mkdir(CACHE, { recursive: true });

    const tallies: Tally[] = [];
    const summary: string[] = [];
    for (const name of names) {
        console.log(`\n=== ${name} ===`);
        const started = Date.now();
        const steps: Tally[] = [];
        for (const step of STAGES[name]) steps.push(await step());
        summary.push(`${name.padEnd(10)}${sum(steps, 'failed') ? 'FAILED' : 'ok    '} ${Math.round((Date.now() - started) / 1000)} s`);
        tallies.push(...steps);
    }
    console.log(`\n${summary.join('\n')}\n`);
    return tallies;
}

const asked = process.argv.slice(2);
const tallies = await runStages(asked.length > 0 ? asked : Object.keys(STAGES)).catch(error => {
    console.error(error.message);
    return [{ passed: 0, failed: 1, skipped: 0 }];
});
const [passed, failed, skipped] = (['passed', 'failed', 'skipped'] as const).map(field => sum(tallies, field));
console.log(`${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`);
process.exitCode = failed > 0 ? 1 : 0;
