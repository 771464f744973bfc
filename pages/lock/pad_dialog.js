import { StyleSheet, View } from 'react-native';
import Button from '../../components/button.js';
import Dialog from '../../components/dialog.js';
import Text from '../../components/text.js';
import ForgotPasscode from './forgot_passcode.js';
import PasscodePad from './passcode_pad.js';

export default function PadDialog({ title, note, prompt, isNew, submit, onClose }) {
    return (
        <Dialog label={title} onClose={onClose} style={styles.dialog}>
            <Text kind="title" role="heading" aria-level={2} style={styles.title}>
                {title}
            </Text>
            <PasscodePad inDialog prompt={prompt} isNew={isNew} submit={submit} />
            {Boolean(note) && (
                <Text kind="small" style={styles.note}>
                    {note}
                </Text>
            )}
            <View style={[styles.foot, !isNew && styles.apart]}>
                {!isNew && <ForgotPasscode />}
                <Button kind="plain" label="Cancel" onPress={() => onClose()} />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: { maxWidth: 358 },
    title: { fontSize: 18, lineHeight: 24, textAlign: 'center' },
    note: { marginTop: 4, textAlign: 'center' },
    foot: { marginBottom: -8, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    apart: { justifyContent: 'space-between' },
});
