import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
    useParts,
    useSession,
    useSettings,
    useStore,
    useSubscription,
} from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';

// Offers face or fingerprint once by itself, as soon as the app is in front, and then whenever asked.
// After "Lock now" it waits to be asked, or a glance would undo the lock.
export function useBiometricUnlock() {
    const session = useSession();
    const dialogs = useDialogs();
    const { lifecycle } = useParts();
    const { hasBiometrics, isLockedByHand } = useStore(session);
    const isOn = useSettings(({ biometric }) => biometric);
    const isActive = useSubscription(lifecycle, () => lifecycle.state() === 'active');
    const [wasOn] = useState(isOn);
    const hasOffered = useRef(false);

    const available = isOn && hasBiometrics;
    const unlock = () => dialogs.attempt(session.appLock.unlockWithBiometrics);
    const offer = useEffectEvent(unlock);

    useEffect(() => {
        if (!available || !isActive || isLockedByHand || hasOffered.current) return;
        hasOffered.current = true;
        offer();
    }, [available, isActive, isLockedByHand]);

    return { available, hasChanged: wasOn && !isOn, unlock };
}
