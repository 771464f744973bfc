import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createListeners } from '../../vault/listeners.js';

export function createNetwork() {
    const { subscribe, notify } = createListeners();
    let isOnline = true;
    let hasHeard = false;

    // `isInternetReachable` doesn't count: the server may be on the home network.
    function take({ isConnected }) {
        hasHeard = true;
        isOnline = isConnected !== false;
        notify(isOnline);
    }

    addNetworkStateListener(take);
    getNetworkStateAsync().then(
        (state) => hasHeard || take(state),
        // With no answer the app stays "online", and sync finds out by trying.
        () => {},
    );
    return { isOnline: () => isOnline, subscribe };
}
