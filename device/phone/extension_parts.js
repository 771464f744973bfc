import { requireNativeModule } from 'expo';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { buildAndroidViews } from '../../extensions/widgets/android_views.js';
import { favoritesLayout, todoLayout } from '../../extensions/widgets/ios_layouts.js';
import { listenForLinks } from './incoming_links.js';

function createAndroidParts() {
    const widgetModule = requireNativeModule('HomeScreenWidgets');
    return {
        widgets: {
            updateContent: (content) => widgetModule.updateViews(JSON.stringify(buildAndroidViews(content))),
        },
    };
}

function createIosParts() {
    const todoWidget = createWidget('TodoWidget', todoLayout);
    const favoritesWidget = createWidget('FavoritesWidget', favoritesLayout);
    const inboxModule = requireNativeModule('VoiceInbox');
    const watchModule = requireNativeModule('WatchBridge');
    return {
        widgets: {
            updateContent({ colors, todo, favorites }) {
                todoWidget.updateSnapshot({ colors, todo });
                favoritesWidget.updateSnapshot({ colors, favorites });
            },
        },
        inbox: {
            listItems: async () => JSON.parse(await inboxModule.listItems()),
            removeItem: (id) => inboxModule.removeItem(id),
            subscribe: (listener) => inboxModule.addListener('itemAdded', listener),
        },
        watch: {
            setRequestHandler(handleRequest) {
                watchModule.addListener('request', async ({ requestId, json }) => {
                    await watchModule.sendReply(requestId, await handleRequest(json));
                });
            },
            updateContext: (json) => watchModule.updateContext(json),
        },
    };
}

export function createExtensionParts() {
    const platformParts = Platform.OS === 'ios' ? createIosParts() : createAndroidParts();
    return { ...platformParts, pendingLink: listenForLinks() };
}
