import { useState } from 'react';
import { useSession, useStore, useVault } from '../../components/app_context.js';
import Dialog from '../../components/dialog.js';
import { useSubmit } from '../../components/dialogs/use_submit.js';
import ErrorText from '../../components/error_text.js';
import Text from '../../components/text.js';
import { useCloseOnLock } from '../lock/use_close_on_lock.js';
import Choice from './choice.js';
import { describeErasing } from './erase_wording.js';

const SCOPES = { device: 'This device', everywhere: 'Every device' };
const CONFIRM = { device: 'Delete from this device', everywhere: 'Delete from every device' };

// What is locked is counted too, through a gate of its own, so that cancelling leaves nothing open.
function countLibrary(vault, proof) {
    const library = vault.withOwnLocks();
    library.unlock(library.lockedWithin(null), proof);
    const top = library.children(null);
    const counts = { ...library.countWithin(top) };
    for (const id of top) counts[`${library.entry(id).type}s`] += 1;
    return counts;
}

export default function EraseDialog({ proof, onClose }) {
    const session = useSession();
    const vault = useVault();
    const sync = useStore(session.sync);
    const [counts] = useState(() => countLibrary(vault, proof));
    const [chosen, setChosen] = useState('device');
    const { run, busy, error, clearError } = useSubmit(session.erase, onClose);
    const reachesOthers = sync.mode === 'on';
    const scope = reachesOthers ? chosen : 'device';
    useCloseOnLock(onClose);

    function choose(next) {
        setChosen(next);
        clearError();
    }

    return (
        <Dialog
            title="Delete all data?"
            onClose={busy ? undefined : onClose}
            actions={[
                { label: 'Cancel', disabled: busy, onPress: () => onClose() },
                { label: CONFIRM[scope], kind: 'danger', busy, onPress: () => run(scope) },
            ]}
        >
            <Choice
                label="Delete from"
                options={SCOPES}
                value={scope}
                fixed={busy || !reachesOthers}
                onChange={choose}
            />
            {describeErasing(scope, counts, sync).map((paragraph, index) => (
                <Text key={index} tone={index > 0 ? 'quiet' : 'text'}>
                    {paragraph}
                </Text>
            ))}
            <ErrorText>{error}</ErrorText>
        </Dialog>
    );
}
