import { describe, expect, it } from 'vitest';

import { IOS_APP, packageFile, prebuiltFile, prebuiltPlist } from './project';

describe('the iOS project', () => {
    it('asks for no permission that the app does not use', () => {
        const asked = Object.keys(prebuiltPlist(`${IOS_APP}/Info.plist`)).filter(key => key.endsWith('UsageDescription'));
        expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription']);
        // The local network is the development client's, and a build phase takes it out of a release.
        expect(prebuiltFile(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain('Strip Local Network Keys for Release');
    });

    it('neither shows its documents to other apps nor allows unencrypted traffic to the internet', () => {
        const info = prebuiltPlist(`${IOS_APP}/Info.plist`);
        expect(info.UIFileSharingEnabled).toBeFalsy();
        expect(info.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
    });

    it('may use the memory that the translator needs, and has no iCloud', () => {
        const entitlements = prebuiltPlist(`${IOS_APP}/FacingPage.entitlements`);
        expect(entitlements).toMatchObject({
            'com.apple.developer.kernel.extended-virtual-addressing': true,
            'com.apple.developer.kernel.increased-memory-limit': true,
        });
        expect(Object.keys(entitlements).filter(key => /icloud|ubiquity/i.test(key))).toEqual([]);
    });

    it('builds llama.rn from source', () => {
        expect(prebuiltFile('ios/Podfile')).toMatch(/^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$[^]*^target /m);
        expect(packageFile('llama.rn/llama-rn.podspec')).toContain('ENV["RNLLAMA_BUILD_FROM_SOURCE"] == "1"');
    });
});
