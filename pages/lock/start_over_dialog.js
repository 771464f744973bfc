import { useState } from 'react';
import { useSession } from '../../components/app_context.js';
import Dialog from '../../components/dialog.js';
import { useSubmit } from '../../components/dialogs/use_submit.js';
import Text from '../../components/text.js';
import TextField from '../../components/text_field.js';
import { Refusal } from '../../vault/refusal.js';
import { fold } from '../../vault/search/fold.js';

const WORD = 'ERASE';

// No passcode guards this, so a typed word keeps a pocket or a toddler from doing it.
export default function StartOverDialog({ onClose }) {
    const session = useSession();
    const [typed, setTyped] = useState('');
    const { run, busy, error, clearError } = useSubmit(() => {
        if (fold(typed).trim() !== fold(WORD)) throw new Refusal('unconfirmed', `Type ${WORD} first`);
        return session.forgotPasscode();
    }, onClose);

    return (
        <Dialog
            title="Forgot your passcode?"
            message="A passcode cannot be recovered. All you can do is erase this device and start a new, empty library."
            onClose={onClose}
            actions={[
                { label: 'Cancel', onPress: () => onClose() },
                { label: 'Erase this device', kind: 'danger', busy, onPress: () => run() },
            ]}
        >
            <Text>
                Every note, to-do list and photo here goes for good, locked or not. Your other devices keep
                what they have.
            </Text>
            <TextField
                label={`Type ${WORD} to confirm`}
                autoCapitalize="characters"
                autoCorrect={false}
                value={typed}
                error={error}
                onChangeText={(text) => {
                    setTyped(text);
                    clearError();
                }}
                onSubmitEditing={() => run()}
            />
        </Dialog>
    );
}
