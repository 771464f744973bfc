import { useVault } from '../../components/app_context.js';
import { usePasscode } from '../lock/use_passcode.js';

// Asks for the passcode only if one of the items is itself locked. Locks further down don't stand in the way
// of entering, moving or renaming a folder.
export function useUnlockItems() {
    const vault = useVault();
    const passcode = usePasscode();
    return (ids) => passcode.unlock(ids.filter((id) => vault.entry(id)?.isLocked));
}
