import { useRef, useState } from 'react';
import Dialog from '../../components/dialog.js';
import TextField from '../../components/text_field.js';
import { isValidPassphrase, PASSPHRASE_RULE } from '../../transfer/backup/backup.js';

export const PASSPHRASE_FIELD_PROPS = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false };

export default function PassphraseDialog({ onClose }) {
    const [values, setValues] = useState({ passphrase: '', confirmation: '' });
    const [errors, setErrors] = useState({});
    const confirmationRef = useRef(null);

    function submitForm() {
        if (!isValidPassphrase(values.passphrase)) setErrors({ passphrase: PASSPHRASE_RULE });
        else if (values.confirmation !== values.passphrase)
            setErrors({ confirmation: "Passphrases don't match" });
        else onClose(values.passphrase);
    }

    const getFieldProps = (name) => ({
        ...PASSPHRASE_FIELD_PROPS,
        blurOnSubmit: false,
        value: values[name],
        error: errors[name],
        onChangeText(text) {
            setValues((current) => ({ ...current, [name]: text }));
            setErrors({});
        },
    });

    return (
        <Dialog
            title="Choose a passphrase"
            message="You will need it to restore this backup. Nobody can recover it for you."
            onClose={onClose}
            firm={values.passphrase !== ''}
            actions={[
                { label: 'Cancel', onPress: () => onClose() },
                { label: 'Save', onPress: submitForm },
            ]}
        >
            <TextField
                autoFocus
                label="Passphrase"
                hint="A few unrelated words work well."
                returnKeyType="next"
                onSubmitEditing={() => confirmationRef.current.focus()}
                {...getFieldProps('passphrase')}
            />
            <TextField
                ref={confirmationRef}
                label="Repeat passphrase"
                returnKeyType="done"
                onSubmitEditing={submitForm}
                {...getFieldProps('confirmation')}
            />
        </Dialog>
    );
}
