const path = require('node:path');
const { AndroidConfig, XML, withAndroidManifest } = require('expo/config-plugins');
const withAndroidResources = require('../with_android_resources.cjs');

const METADATA_NAME = 'android.app.shortcuts';

// `capability` is the assistant's built-in intent, and `parameter` is its field that holds the spoken text.
const SHORTCUTS = [
    {
        id: 'new_note',
        linkAction: 'new-note',
        capability: 'actions.intent.CREATE_THING',
        parameter: 'thing.name',
    },
    {
        id: 'new_todo',
        linkAction: 'new-todo',
        capability: 'actions.intent.UPDATE_ITEM_LIST',
        parameter: 'itemList.itemListElement.name',
    },
];

function createElement(attributes, children) {
    return { $: AndroidConfig.Manifest.prefixAndroidKeys(attributes), ...children };
}

function buildShortcutsXml({ scheme, android }) {
    const viewIntent = {
        action: 'android.intent.action.VIEW',
        targetPackage: android.package,
        targetClass: `${android.package}.MainActivity`,
    };

    function buildCapability({ linkAction, capability, parameter }) {
        const intentWithText = createElement(viewIntent, {
            'url-template': createElement({ value: `${scheme}://${linkAction}{?text}` }),
            parameter: createElement({ name: parameter, key: 'text', required: 'true' }),
        });
        const fallbackIntent = createElement(viewIntent, {
            'url-template': createElement({ value: `${scheme}://${linkAction}` }),
        });
        return createElement({ name: capability }, { intent: [intentWithText, fallbackIntent] });
    }

    function buildShortcut({ id, linkAction, capability }) {
        return createElement(
            {
                shortcutId: id,
                icon: `@drawable/shortcut_${id}`,
                shortcutShortLabel: `@string/shortcut_${id}`,
            },
            {
                intent: createElement({ ...viewIntent, data: `${scheme}://${linkAction}` }),
                'capability-binding': createElement({ key: capability }),
            },
        );
    }

    return {
        shortcuts: {
            $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
            capability: SHORTCUTS.map(buildCapability),
            shortcut: SHORTCUTS.map(buildShortcut),
        },
    };
}

module.exports = function withShortcuts(config) {
    config = withAndroidManifest(config, (mod) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
        const otherEntries = (activity['meta-data'] ?? []).filter(
            (entry) => entry.$['android:name'] !== METADATA_NAME,
        );
        activity['meta-data'] = [
            ...otherEntries,
            createElement({ name: METADATA_NAME, resource: '@xml/shortcuts' }),
        ];
        return mod;
    });
    return withAndroidResources(config, path.join(__dirname, 'res'), (outputDirectory) =>
        XML.writeXMLAsync({
            path: path.join(outputDirectory, 'xml', 'shortcuts.xml'),
            xml: buildShortcutsXml(config),
        }),
    );
};
