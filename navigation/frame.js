import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import DialogHost from '../components/dialogs/dialog_host.js';

// Keeps every screen clear of the notch, the home bar and the keyboard, so that none has to by itself.
export default function Frame({ children }) {
    return (
        <DialogHost>
            <SafeAreaView style={styles.fill}>
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    {children}
                </KeyboardAvoidingView>
            </SafeAreaView>
        </DialogHost>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
