import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Text from '../../components/text.js';
import TextField from '../../components/text_field.js';
import Panel from './panel.js';

const SHORTCUT_LABELS = { note: 'New note', todo: 'New to-do' };

export default function Assistant({ phoneSystem }) {
    const [text, setText] = useState('');
    const pendingCount = useStore(phoneSystem, (state) => state.inboxItems.length);

    function runShortcut(kind) {
        phoneSystem.addInboxItem(kind, text);
        setText('');
    }

    return (
        <Panel title="Voice assistant stand-in">
            <TextField label="What you say" placeholder="Buy milk" value={text} onChangeText={setText} />
            <View style={styles.buttons}>
                {Object.entries(SHORTCUT_LABELS).map(([kind, label]) => (
                    <Button
                        key={kind}
                        icon="microphone"
                        label={label}
                        disabled={!text}
                        onPress={() => runShortcut(kind)}
                        style={styles.button}
                    />
                ))}
            </View>
            <Text kind="detail" role="status">
                {pendingCount || 'Nothing'} waiting in the keychain
            </Text>
        </Panel>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1, flexBasis: 150 },
});
