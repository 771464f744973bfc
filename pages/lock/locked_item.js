import { useSession, useVault, useVaultValue } from '../../components/app_context.js';
import { TYPE_NAMES } from '../../components/describe_entry.js';
import EmptyState from '../../components/empty_state.js';
import Text from '../../components/text.js';
import { usePlace } from '../../components/use_go.js';
import { useLayout } from '../../components/use_layout.js';
import ForgotPasscode from './forgot_passcode.js';
import LockLayout from './lock_layout.js';
import PasscodePad from './passcode_pad.js';
import { needsOtherPasscode, proofOf } from './proofs.js';

// The pad, in the place of a locked folder, note or list. It names nothing, as the app switcher may show it.
export default function LockedItem({ id }) {
    const vault = useVault();
    const { passcode } = useSession();
    const { panes } = useLayout();
    const folderBeside = usePlace(({ tab, folderId }) => (panes > 1 && tab === 'Library' ? folderId : null));
    const type = useVaultValue(() => vault.entry(id)?.type ?? 'note');
    const hasPadBeside = useVaultValue(
        () => folderBeside && folderBeside !== id && vault.entry(folderBeside)?.isLocked,
    );
    const heading = `This ${TYPE_NAMES[type]} is locked`;

    async function submit(code) {
        if (!vault.unlock([id], proofOf(await passcode.check(code)))) throw needsOtherPasscode();
    }

    if (hasPadBeside) return <EmptyState icon="lock" message={heading} />;
    return (
        <LockLayout>
            <Text kind="title" role="heading" aria-level={2}>
                {heading}
            </Text>
            <PasscodePad key={id} submit={submit} />
            <ForgotPasscode />
        </LockLayout>
    );
}
