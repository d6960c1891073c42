import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_BLOCK_TEXTS } from '@facing/engine/testing';
import { beforeAll, describe, expect, it } from 'vitest';

import { CACHE } from '../lib/paths';
import { EXPO, run } from '../lib/run';

const EXPORT = join(CACHE, 'store-build');
const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes's compiler has no build for Linux on Arm. */
const COMPILES = !(process.platform === 'linux' && process.arch === 'arm64');

beforeAll(() => {
    const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', EXPORT, ...(COMPILES ? [] : ['--no-bytecode'])];
    return run('expo', args, { ...EXPO, env: { ...EXPO.env, NODE_ENV: 'production', EXPO_PUBLIC_TEST_SETTINGS: '' } });
});

describe.each(['ios', 'android'])('the %s store build', platform => {
    const bundlePath = (): string => join(EXPORT, JSON.parse(readFileSync(join(EXPORT, 'metadata.json'), 'utf8')).fileMetadata[platform].bundle);
    const sources = (): string[] => JSON.parse(readFileSync(`${bundlePath()}.map`, 'utf8')).sources;

    it.runIf(COMPILES)('is Hermes bytecode', () => {
        expect(readFileSync(bundlePath()).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    });

    it("has the phone's engine and billing", () => {
        for (const part of ['/llama.rn/', '/onnxruntime-react-native/', '/expo-iap/', '/recognition/', '/device/phone/']) {
            expect(
                sources().some(source => source.includes(part)),
                part,
            ).toBe(true);
        }
    });

    it('has no test settings, test engine or fixed billing', () => {
        const ours = sources().filter(source => !source.includes('node_modules') && !/(^|\/)app\/test-settings\.tsx$/.test(source));
        expect(ours.filter(source => /stand-in|test-settings|__tests__|\/fixtures\//.test(source))).toEqual([]);
        // Hermes stores a string as ASCII or as UTF-16.
        const bundle = readFileSync(bundlePath());
        for (const text of [TEST_BLOCK_TEXTS[1], 'The test store is set to fail.']) {
            expect(bundle.includes(text) || bundle.includes(text, 0, 'utf16le'), text).toBe(false);
        }
    });

    it("has none of the browser's runtimes", () => {
        expect(sources().filter(source => /onnxruntime-web|wllama|hash-wasm|\/device\/web\//.test(source))).toEqual([]);
        expect(readdirSync(EXPORT).filter(name => ['workers', 'pdfjs'].includes(name))).toEqual([]);
    });
});
