import { describe, expect, it } from 'vitest';

import { IOS_APP, prebuiltFile, prebuiltPlist } from './project';

const TARGET = 'targets/safari';
const GROUPS = 'com.apple.security.application-groups';

describe('the Safari extension', () => {
    const project = (): string => prebuiltFile(`${IOS_APP}.xcodeproj/project.pbxproj`);
    const handler = (): string => prebuiltFile(`${TARGET}/SafariWebExtensionHandler.swift`);

    it('is embedded in the app, and runs on every iOS that the app does', () => {
        expect(project()).toContain('Capture.appex in Embed Foundation Extensions');
        const settings = project().match(/buildSettings = \{[^}]*PRODUCT_BUNDLE_IDENTIFIER = app\.facingpage\.translator\.safari;/g) ?? [];
        expect(settings).toHaveLength(2);
        for (const setting of settings) expect(setting).toContain(`INFOPLIST_FILE = ../${TARGET}/Info.plist;`);
        expect(new Set(project().match(/IPHONEOS_DEPLOYMENT_TARGET = .*/g)).size).toBe(1);
    });

    it("has the app's group, and its handler writes there", () => {
        const groups = prebuiltPlist('ios/.targets/Capture/generated.entitlements')[GROUPS] as string[];
        expect(groups).toEqual(prebuiltPlist(`${IOS_APP}/FacingPage.entitlements`)[GROUPS]);
        expect(handler()).toContain(`appGroup = "${groups[0]}"`);
    });

    it('names the class that the handler declares', () => {
        expect(prebuiltPlist(`${TARGET}/Info.plist`).NSExtension).toEqual({
            NSExtensionPointIdentifier: 'com.apple.Safari.web-extension',
            NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).SafariWebExtensionHandler',
        });
        expect(handler()).toContain('class SafariWebExtensionHandler:');
    });

    it('keeps its folders as folders in the bundle', () => {
        const [, folders] = /explicitFolders = \(([^)]*assets[^)]*)\)/.exec(project()) ?? [];
        expect(folders.match(/assets\/\w+/g)?.sort()).toEqual(['assets/_locales', 'assets/icons']);
    });

    it('asks for the active tab only, and has the background that iOS allows', () => {
        const manifest = JSON.parse(prebuiltFile(`${TARGET}/assets/manifest.json`));
        expect(manifest.permissions).toEqual(['activeTab', 'scripting', 'nativeMessaging']);
        expect(manifest).not.toHaveProperty('content_scripts');
        expect(manifest.background).toEqual({ persistent: false, scripts: ['background.js'] });
    });

    it("hands over through the inbox and the app's link", () => {
        const [{ CFBundleURLSchemes }] = prebuiltPlist(`${IOS_APP}/Info.plist`).CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];
        expect(prebuiltFile(`${TARGET}/assets/capture.js`)).toContain(`${CFBundleURLSchemes[0]}://inbox`);
    });
});
