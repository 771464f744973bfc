import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useInFront } from './use_in_front.js';
import { useKeys } from './use_keys.js';

// Escape and Android's back button call `dismiss`, while there is one.
export function useDismiss(dismiss) {
    const inFront = useInFront();
    useKeys({ escape: dismiss && (() => void dismiss()) });
    useEffect(() => {
        if (Platform.OS !== 'android' || !dismiss || !inFront) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            dismiss();
            return true;
        });
        return () => subscription.remove();
    }, [dismiss, inFront]);
}
