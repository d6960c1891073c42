import { describe, expect, it } from 'vitest';

import { linkedPackages, packageFile } from './project';

const NEEDED = [
    '@shopify/react-native-skia',
    'expo-file-system',
    'expo-iap',
    'expo-image-manipulator',
    'expo-secure-store',
    'expo-sqlite',
    'llama.rn',
    'onnxruntime-react-native',
    'react-native-blob-util',
    'react-native-pdf',
];

it.each(['android', 'ios'] as const)('links the native libraries on %s', platform => {
    expect([...linkedPackages(platform).keys()]).toEqual(expect.arrayContaining(NEEDED));
});

describe('ONNX Runtime', () => {
    const gradle = packageFile('onnxruntime-react-native/android/build.gradle');

    it('is pinned to 1.24, since later runtimes send telemetry', () => {
        expect(new Set(Array.from(gradle.matchAll(/onnxruntime-android(?:-qnn)?:([^@]+)@/g), match => match[1]))).toEqual(new Set(['1.24.3']));
        expect(packageFile('onnxruntime-react-native/onnxruntime-react-native.podspec')).toContain('"onnxruntime-c", "~> 1.24.0"');
        for (const name of ['onnxruntime-web', '../../packages/node-host/node_modules/onnxruntime-node']) {
            expect(JSON.parse(packageFile(`${name}/package.json`)).version).toMatch(/^1\.24\./);
        }
    });

    it('uses nothing that Gradle 9 removed', () => {
        expect(gradle).not.toContain('VersionNumber');
    });

    it('is linked for 16 KB pages', () => {
        expect(packageFile('onnxruntime-react-native/android/CMakeLists.txt')).toContain('-Wl,-z,max-page-size=16384');
    });
});

it("llama.rn's completion logs no text or tokens", () => {
    // LOG_VERBOSE is compiled out.
    const calls = packageFile('llama.rn/cpp/rn-completion.cpp').match(/LOG_(INFO|WARNING|ERROR)\([^;]*;/g) ?? [];
    expect(calls.length).toBeGreaterThan(0);
    expect(calls.filter(call => /c_str\(\)|tokens_to_|token_to_piece/.test(call))).toEqual([]);
});
