import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../../../components/text.js';
import TextField from '../../../components/text_field.js';
import WatchRow from './watch_row.js';

// A text field replaces the system's dictation sheet.
export default function QuickAdd({ pendingCount, onAdd }) {
    const [kind, setKind] = useState(null);

    function submitText({ nativeEvent: { text } }) {
        if (text) onAdd(kind, text);
        setKind(null);
    }

    if (kind) {
        return (
            <TextField
                autoFocus
                label="Dictation"
                hint="Type, then press Enter"
                maxLength={10_000}
                onSubmitEditing={submitText}
            />
        );
    }
    return (
        <>
            <WatchRow icon="microphone" text="New note" tone="accent" onPress={() => setKind('note')} />
            <WatchRow icon="microphone" text="New to-do" tone="accent" onPress={() => setKind('todo')} />
            {pendingCount > 0 && (
                <Text kind="detail" style={styles.pending}>
                    {pendingCount} waiting for your iPhone
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({ pending: { paddingHorizontal: 8 } });
