import { createStore } from '../../session/store.js';

const MAX_MESSAGE_BYTES = 65_536;

function checkMessageSize(json) {
    const byteCount = new TextEncoder().encode(json).length;
    if (byteCount > MAX_MESSAGE_BYTES) {
        throw new Error(`Message of ${byteCount} bytes exceeds the limit of ${MAX_MESSAGE_BYTES} bytes`);
    }
    return json;
}

// Stand-in for WatchConnectivity. `phoneEndpoint` replaces WatchBridge.swift and `watchTransport` replaces
// ConnectivityTransport.swift. Unlike iOS, it does not launch a closed app for a message.
export function createWatchConnectivity() {
    const store = createStore({ isReachable: true, context: null });
    const queuedTransfers = new Set();
    let queuedContextJson = null;
    let app = null;

    function deliverQueuedMessages() {
        if (!store.getState().isReachable) return;
        if (queuedContextJson) store.set({ context: JSON.parse(queuedContextJson) });
        queuedContextJson = null;
        if (!app) return;
        for (const json of queuedTransfers) app.handleRequest(json);
        queuedTransfers.clear();
    }

    const phoneEndpoint = {
        setRequestHandler(handleRequest) {
            app = { handleRequest };
            app.terminated = new Promise((resolve) => {
                app.terminate = resolve;
            });
            deliverQueuedMessages();
        },
        updateContext(json) {
            queuedContextJson = checkMessageSize(json);
            deliverQueuedMessages();
        },
    };

    const watchTransport = {
        async sendRequest(request) {
            if (!app || !store.getState().isReachable) throw new Error('The phone is unreachable');
            const requestJson = checkMessageSize(JSON.stringify(request));
            const replyJson = await Promise.race([app.handleRequest(requestJson), app.terminated]);
            if (!replyJson) throw new Error(`The app terminated before replying to "${request.type}"`);
            return JSON.parse(checkMessageSize(replyJson));
        },
        transferRequest(request) {
            queuedTransfers.add(checkMessageSize(JSON.stringify(request)));
            deliverQueuedMessages();
        },
    };

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        phoneEndpoint,
        watchTransport,
        setReachable(isReachable) {
            store.set({ isReachable });
            deliverQueuedMessages();
        },
        disconnectApp() {
            app?.terminate();
            app = null;
        },
    };
}
