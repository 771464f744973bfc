import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createListeners } from '../../vault/listeners.js';

export function createNetwork() {
    const { subscribe, notify } = createListeners();
    let currentState = null;

    // `isInternetReachable` is ignored, because the server may be on the local network.
    const isOnline = () => currentState?.isConnected !== false;

    // Android also emits an event for each change of signal strength, which must not restart sync.
    function updateState(state) {
        const hasChanged =
            state.isConnected !== currentState?.isConnected || state.type !== currentState?.type;
        currentState = state;
        if (hasChanged) notify(isOnline());
    }

    addNetworkStateListener(updateState);
    getNetworkStateAsync().then(
        (initialState) => {
            if (!currentState) updateState(initialState);
        },
        // Without an initial state the device counts as online, and a failed request shows otherwise.
        () => {},
    );
    return { isOnline, subscribe };
}
