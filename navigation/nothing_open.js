import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { inBrowser } from '../components/browser.js';
import EmptyState from '../components/empty_state.js';
import KeyCaps from '../components/key_caps.js';
import Text from '../components/text.js';

const KEY_HINTS = { newNote: 'Write a note', commands: 'Find anything', shortcuts: 'See every shortcut' };

function NothingOpen() {
    return (
        <EmptyState icon="text-box-outline" message="Nothing is open" detail="Pick something from the list">
            {inBrowser &&
                Object.entries(KEY_HINTS).map(([name, label]) => (
                    <View key={name} style={styles.hint}>
                        <Text kind="small" tone="quiet" style={styles.label}>
                            {label}
                        </Text>
                        <KeyCaps name={name} />
                    </View>
                ))}
        </EmptyState>
    );
}

export default memo(NothingOpen);

const styles = StyleSheet.create({
    hint: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    label: { flexGrow: 1, marginEnd: 24 },
});
