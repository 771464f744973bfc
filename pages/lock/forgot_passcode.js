import { StyleSheet } from 'react-native';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useDialogs } from '../../components/use_dialogs.js';
import StartOverDialog from './start_over_dialog.js';

export default function ForgotPasscode() {
    const dialogs = useDialogs();
    return (
        <Touchable onPress={() => dialogs.show(StartOverDialog)} style={styles.link}>
            <Text kind="small" tone="quiet">
                Forgot passcode
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { minHeight: 44, paddingHorizontal: 12, borderRadius: 8, justifyContent: 'center' },
});
