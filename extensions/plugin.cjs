const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

// Swift and Kotlin sources that compile into the app target, as App Intents require.
const NATIVE_DIRECTORIES = [
    'device/phone/native',
    'extensions/swift',
    'extensions/voice/swift',
    'extensions/watch/swift',
    'extensions/widgets/kotlin',
];

// CloudAccount.swift reads ubiquityIdentityToken, which needs these entitlements. The container stays empty.
const withCloudAccount = (config) =>
    withEntitlementsPlist(config, (mod) => {
        const containers = [`iCloud.${mod.ios.bundleIdentifier}`];
        mod.modResults['com.apple.developer.icloud-services'] = ['CloudDocuments'];
        mod.modResults['com.apple.developer.icloud-container-identifiers'] = containers;
        mod.modResults['com.apple.developer.ubiquity-container-identifiers'] = containers;
        return mod;
    });

module.exports = function withExtensions(config) {
    config.experiments = { ...config.experiments, inlineModules: { watchedDirectories: NATIVE_DIRECTORIES } };
    return withPlugins(config, [
        withCloudAccount,
        './extensions/widgets/plugin.cjs',
        [
            'expo-widgets',
            {
                bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
                groupIdentifier: `group.${config.ios.bundleIdentifier}`,
                widgets: [
                    {
                        name: 'TodoWidget',
                        displayName: 'To-do',
                        description: 'Opens your to-do list.',
                        ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
                    },
                    {
                        name: 'FavoritesWidget',
                        displayName: 'Favorites',
                        description: 'Your three newest favorites.',
                        ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
                    },
                ],
            },
        ],
        './extensions/voice/plugin.cjs',
        // Android only: on iOS this package would leave shared text in a readable file.
        ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
        ['@bacons/apple-targets', { root: './extensions/targets' }],
    ]);
};
