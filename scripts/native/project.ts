// Reads the native projects that prebuild.ts made, and what Expo links into them.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

import { MOBILE } from '../lib/paths';
import { PREBUILT } from './prebuild';

export type Platform = 'android' | 'ios';

/** Attributes go by their own names, and child elements are always lists. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- the tests say what shape they expect.
export type XmlElement = Record<string, any>;

export const IOS_APP = 'ios/FacingPage';

export const prebuiltFile = (path: string): string => readFileSync(join(PREBUILT, path), 'utf8');
/** As installed, so with our patch. */
export const packageFile = (path: string): string => readFileSync(join(MOBILE, 'node_modules', path), 'utf8');

export function parseXml(text: string): XmlElement {
    return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', isArray: (_name, _path, _leaf, isAttribute) => !isAttribute }).parse(text);
}

export const androidManifest = (): XmlElement => parseXml(prebuiltFile('android/app/src/main/AndroidManifest.xml')).manifest[0];

/** The package is CommonJS with a default export, which loaders unwrap or not. */
const plistParser = (plist as unknown as { default?: typeof plist }).default ?? plist;
export const prebuiltPlist = (path: string): Record<string, unknown> => plistParser.parse(prebuiltFile(path));

function autolinking<Answer>(command: string, platform: string): Answer {
    const args = [join(MOBILE, 'node_modules/expo/bin/autolinking'), command, '--platform', platform, '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: MOBILE, encoding: 'utf8' }));
}

/** Each linked package's name, and on Android the folders of its Gradle projects. */
export function linkedPackages(platform: Platform): Map<string, string[]> {
    type Libraries = { dependencies: Record<string, { platforms: Partial<Record<Platform, { sourceDir?: string }>> }> };
    type Modules = { modules: { packageName: string; projects?: { sourceDir: string }[] }[] };
    const libraries = Object.entries(autolinking<Libraries>('react-native-config', platform).dependencies).filter(([, { platforms }]) => platforms[platform]);
    const { modules } = autolinking<Modules>('resolve', platform === 'ios' ? 'apple' : platform);
    return new Map([
        ...libraries.map(([name, { platforms }]): [string, string[]] => [name, [platforms[platform]?.sourceDir ?? []].flat()]),
        ...modules.map(({ packageName, projects = [] }): [string, string[]] => [packageName, projects.map(project => project.sourceDir)]),
    ]);
}

/** What Gradle's merger would leave of the app's and the linked packages' permissions. Maven libraries may add more. */
export function androidPermissions(): string[] {
    const libraries = [...linkedPackages('android').values()].flat().map(folder => join(folder, 'src/main/AndroidManifest.xml'));
    const manifests = [androidManifest(), ...libraries.filter(path => existsSync(path)).map(path => parseXml(readFileSync(path, 'utf8')).manifest[0])];
    const entries: XmlElement[] = manifests.flatMap(manifest => manifest['uses-permission'] ?? []);
    const removed = entries.filter(entry => entry['tools:node'] === 'remove').map(entry => entry['android:name']);
    return [...new Set<string>(entries.map(entry => entry['android:name']))].filter(name => !removed.includes(name)).sort();
}
