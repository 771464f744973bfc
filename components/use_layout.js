import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export function countPanes() {
    const { width } = Dimensions.get('window');
    if (width >= 1100) return 3;
    return width >= 768 ? 2 : 1;
}

function subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
}

export const useLayout = () => ({ panes: useSyncExternalStore(subscribe, countPanes) });
