import { createStore } from '../../session/store.js';
import { createWatchConnectivity } from './watch_connectivity.js';

// Stand-in for the operating system services that outlive the app's process: widget storage, the keychain inbox,
// WatchConnectivity and the launch URL.
export function createPhoneSystem() {
    const store = createStore({
        isAppRunning: true,
        hasSamples: false,
        toggleSamples: null,
        widgetContent: null,
        inboxItems: [],
    });
    const watchConnectivity = createWatchConnectivity();
    let handleItemAdded = null;
    let handleUrl = null;
    let launchUrl = null;

    const getInboxItems = () => store.getState().inboxItems;
    const launchApp = () => store.set({ isAppRunning: true });

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        watchConnectivity,

        // The same interfaces as device/phone/extension_parts.js.
        parts: {
            widgets: { updateContent: (content) => store.set({ widgetContent: structuredClone(content) }) },
            inbox: {
                // Reversed, because the keychain does not guarantee an order.
                listItems: async () => getInboxItems().toReversed(),
                removeItem: async (id) =>
                    store.set({ inboxItems: getInboxItems().filter((item) => item.id !== id) }),
                subscribe(listener) {
                    handleItemAdded = listener;
                },
            },
            watch: watchConnectivity.phoneEndpoint,
        },
        setSampleState: ({ hasSamples, toggleSamples }) => store.set({ hasSamples, toggleSamples }),
        setUrlHandler(handler) {
            handleUrl = handler;
            if (launchUrl) handleUrl(launchUrl);
            launchUrl = null;
        },

        // Equivalent to Inbox.addItem in Swift.
        addInboxItem(kind, text) {
            const sequence = (getInboxItems().at(-1)?.sequence ?? 0) + 1;
            store.set({
                inboxItems: [...getInboxItems(), { id: crypto.randomUUID(), kind, text, sequence }],
            });
            handleItemAdded?.();
        },
        openUrl(url) {
            if (handleUrl) handleUrl(url);
            else launchUrl = url;
            launchApp();
        },
        launchApp,
        terminateApp() {
            watchConnectivity.disconnectApp();
            handleItemAdded = null;
            handleUrl = null;
            store.set({ isAppRunning: false, toggleSamples: null });
        },
    };
}
