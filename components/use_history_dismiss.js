import { useEffect, useEffectEvent } from 'react';
import { inBrowser, listen } from './browser.js';
import { useGo } from './use_go.js';

// Calls `onDismiss` when the browser's Back or Forward button replaces the page beneath a dialog.
export function useHistoryDismiss(onDismiss) {
    const go = useGo();
    const dismissDialog = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
        if (!inBrowser || !go) return undefined;
        const initialLocation = go.getState();
        return listen(window, 'popstate', () => {
            // The app's own Back button causes a delayed popstate event, which changes no location.
            if (go.getState() !== initialLocation) dismissDialog();
        });
    }, [go]);
}
