import { describe, expect, it } from 'vitest';

import { androidManifest, androidPermissions, packageFile, parseXml, prebuiltFile } from './project';

describe('the Android project', () => {
    it('asks for no permission that the app does not use', () => {
        expect(androidPermissions()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.CAMERA',
            'android.permission.FOREGROUND_SERVICE',
            'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
            'android.permission.INTERNET',
            'com.android.vending.BILLING',
        ]);
    });

    it('keeps documents and the database out of cloud backups and device transfers', () => {
        const [application] = androidManifest().application;
        expect(application['android:allowBackup']).toBe('false');
        const rulesName = application['android:dataExtractionRules'].replace('@', '');
        const [rules] = parseXml(packageFile(`expo-secure-store/android/src/main/res/${rulesName}.xml`))['data-extraction-rules'];
        for (const [way] of [rules['cloud-backup'], rules['device-transfer']]) expect(way.include).toEqual([{ domain: 'sharedpref', path: '.' }]);
    });

    it('allows no unencrypted traffic', () => {
        expect(androidManifest().application[0]['android:usesCleartextTraffic']).not.toBe('true');
    });

    it('builds llama.rn from source, for the processors that it supports', () => {
        expect(prebuiltFile('android/gradle.properties').split('\n')).toEqual(
            expect.arrayContaining(['rnllamaBuildFromSource=true', 'reactNativeArchitectures=arm64-v8a,x86_64', 'newArchEnabled=true']),
        );
        expect(packageFile('llama.rn/android/build.gradle')).toContain('findProperty("rnllamaBuildFromSource")');
    });
});
