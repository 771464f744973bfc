import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

const getStartOfDay = () => new Date().setHours(0, 0, 0, 0);

// Timers stop while a phone suspends the app, so the date is also checked when the app resumes.
function subscribeToClock(listener) {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', listener);
    return () => {
        clearInterval(timer);
        subscription.remove();
    };
}

// The timestamp of the last local midnight. The caller renders again when the date changes.
export const useStartOfDay = () => useSyncExternalStore(subscribeToClock, getStartOfDay);
