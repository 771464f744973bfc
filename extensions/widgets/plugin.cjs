const path = require('node:path');
const {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist,
    withInfoPlist,
} = require('expo/config-plugins');
const withAndroidResources = require('../with_android_resources.cjs');

// Not exported, so only the system can request an update, and only the host launcher receives the views.
const createReceiver = (className, resource) => ({
    $: {
        'android:name': `app.foldaway.widgets.${className}`,
        'android:exported': 'false',
        'android:label': `@string/${resource}_name`,
    },
    'intent-filter': [{ action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] }],
    'meta-data': [
        { $: { 'android:name': 'android.appwidget.provider', 'android:resource': `@xml/${resource}` } },
    ],
});

const RECEIVERS = [
    createReceiver('TodoWidget', 'widget_todo'),
    createReceiver('FavoritesWidget', 'widget_favorites'),
];
const getName = (element) => element.$['android:name'];

// Must be listed before expo-widgets: mods run in reverse order, and this removes entitlements that it adds.
module.exports = function withWidgets(config) {
    config = withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
    config = withInfoPlist(config, (mod) => {
        delete mod.modResults.NSSupportsLiveActivities;
        delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
        return mod;
    });
    config = withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        const ownNames = RECEIVERS.map(getName);
        const otherReceivers = (application.receiver ?? []).filter(
            (receiver) => !ownNames.includes(getName(receiver)),
        );
        application.receiver = [...otherReceivers, ...RECEIVERS];
        return mod;
    });
    return withAndroidResources(config, path.join(__dirname, 'res'));
};
