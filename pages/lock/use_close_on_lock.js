import { useEffect } from 'react';
import { useSession } from '../../components/app_context.js';

// A dialog that the passcode led to must not wait there for the next person to pick the device up.
export function useCloseOnLock(onClose) {
    const session = useSession();
    useEffect(() => session.showingSecret(() => onClose()), [session, onClose]);
}
