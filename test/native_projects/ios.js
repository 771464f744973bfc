import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import config from '../../app.config.js';

const APP_ID = config.ios.bundleIdentifier;
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };

export function defineIosTests(project) {
    const { targets } = XcodeProject.open(project.resolvePath('ios/Foldaway.xcodeproj/project.pbxproj'))
        .rootObject.props;
    const getTarget = (name) => targets.find((target) => target.props.name === name);
    const getBuildSettings = (name) => getTarget(name).getDefaultConfiguration().props.buildSettings;
    const getSourceGroups = (name) => getTarget(name).props.fileSystemSynchronizedGroups;
    const readPlist = async (file) => ({ ...plist.default.parse(await project.readText('ios', file)) });
    const readInfoPlist = (name) => readPlist(getBuildSettings(name).INFOPLIST_FILE);
    const readEntitlements = (name) => readPlist(getBuildSettings(name).CODE_SIGN_ENTITLEMENTS);

    it('has targets for the app, the widgets, the share extension and the watch app', () => {
        const productTypes = targets.map(({ props }) => [
            getBuildSettings(props.name).PRODUCT_BUNDLE_IDENTIFIER,
            props.productType,
        ]);
        assert.deepEqual(Object.fromEntries(productTypes), {
            [APP_ID]: 'com.apple.product-type.application',
            [`${APP_ID}.widgets`]: 'com.apple.product-type.app-extension',
            [`${APP_ID}.share`]: 'com.apple.product-type.app-extension',
            [`${APP_ID}.watchkitapp`]: 'com.apple.product-type.application',
        });
    });

    it('embeds the other three targets in the app', () => {
        const embeddedProducts = getTarget('Foldaway')
            .props.buildPhases.filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
            .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));
        assert.deepEqual(embeddedProducts.sort(), [
            'ExpoWidgetsTarget.appex',
            'FoldawayShare.appex',
            'FoldawayWatch.app',
        ]);
    });

    it('builds the watch app for watchOS as the companion of the app', () => {
        const settings = getBuildSettings('FoldawayWatch');
        assert.equal(settings.SDKROOT, 'watchos');
        assert.equal(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, APP_ID);
    });

    it('generates an icon for the watch app', () => {
        assert.ok(
            existsSync(
                project.resolvePath(
                    'extensions/targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json',
                ),
            ),
        );
    });

    it('compiles the intents, the inbox and the native modules into the app target', () => {
        const appFiles = getSourceGroups('Foldaway').flatMap(({ props }) =>
            readdirSync(project.resolvePath('ios', props.path)),
        );
        const sharedFiles = getSourceGroups('FoldawayShare')[0]
            .props.exceptions.filter(({ props }) => props.target === getTarget('Foldaway'))
            .flatMap(({ props }) => props.membershipExceptions.map((file) => path.basename(file)));
        for (const name of [
            'Intents',
            'Inbox',
            'BackgroundExecution',
            'VoiceInbox',
            'WatchBridge',
            'WatchRelay',
            'CloudAccount',
        ]) {
            assert.ok(
                [...appFiles, ...sharedFiles].includes(`${name}.swift`),
                `${name}.swift is not in the app target`,
            );
        }
    });

    it('declares a small and a medium widget', async () => {
        assert.match(await project.readText('ios/ExpoWidgetsTarget/TodoWidget.swift'), /\[\.systemSmall\]/);
        assert.match(
            await project.readText('ios/ExpoWidgetsTarget/FavoritesWidget.swift'),
            /\[\.systemMedium\]/,
        );
    });

    it('has only the app group and iCloud entitlements', async () => {
        assert.deepEqual(await readEntitlements('Foldaway'), {
            ...APP_GROUP_ENTITLEMENT,
            'com.apple.developer.icloud-services': ['CloudDocuments'],
            'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
            'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${APP_ID}`],
        });
        assert.deepEqual(await readEntitlements('ExpoWidgetsTarget'), APP_GROUP_ENTITLEMENT);
        assert.deepEqual(await readEntitlements('FoldawayShare'), APP_GROUP_ENTITLEMENT);
        assert.equal(getBuildSettings('FoldawayWatch').CODE_SIGN_ENTITLEMENTS, undefined);
    });

    it('has a usage description of its own for exactly the permissions that it uses', async () => {
        const infoPlist = await readInfoPlist('Foldaway');
        const actualKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
        const permissions = ['Camera', 'FaceID', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'];
        assert.deepEqual(
            actualKeys.sort(),
            permissions.map((name) => `NS${name}UsageDescription`),
        );
        for (const key of actualKeys) assert.match(infoPlist[key], /^Foldaway .+\.$/);
    });

    it('declares no background modes or Live Activities', async () => {
        const infoPlist = await readInfoPlist('Foldaway');
        assert.equal(infoPlist.UIBackgroundModes, undefined);
        assert.equal(infoPlist.NSSupportsLiveActivities, undefined);
    });

    it('handles foldaway:// links', async () => {
        const { CFBundleURLTypes } = await readInfoPlist('Foldaway');
        assert.ok(CFBundleURLTypes[0].CFBundleURLSchemes.includes('foldaway'));
    });

    it('accepts shared text and URLs', async () => {
        const { NSExtension } = await readInfoPlist('FoldawayShare');
        assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.share-services');
        assert.deepEqual(
            { ...NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
            { NSExtensionActivationSupportsText: true, NSExtensionActivationSupportsWebURLWithMaxCount: 1 },
        );
    });
}
