import { ScrollView, StyleSheet, View } from 'react-native';
import Dialog from '../../components/dialog.js';
import KeyCaps from '../../components/key_caps.js';
import { KEYS } from '../../components/key_table.js';
import Text from '../../components/text.js';
import { useKeys } from '../../components/use_keys.js';
import { useLayout } from '../../components/use_layout.js';

const GROUPS = [...new Set(Object.values(KEYS).map(({ group }) => group))];
const namesIn = (group) => Object.keys(KEYS).filter((name) => KEYS[name].group === group);

// Each group goes under the shortest column so far.
function dealGroups(columnCount) {
    const columns = Array.from({ length: columnCount }, () => []);
    const height = (column) => column.length + column.flatMap(namesIn).length;
    for (const group of GROUPS) {
        columns
            .reduce((shortest, column) => (height(column) < height(shortest) ? column : shortest))
            .push(group);
    }
    return columns;
}

export default function KeySheet({ onClose }) {
    const { panes } = useLayout();
    useKeys({ shortcuts: () => onClose() });

    const renderShortcut = (name) => (
        <View key={name} role="listitem" style={styles.row}>
            <Text kind="small" style={styles.fill}>
                {KEYS[name].label}
            </Text>
            <KeyCaps name={name} />
        </View>
    );
    const renderGroup = (group) => (
        <View key={group}>
            <Text bold tone="accent" role="heading" aria-level={3} style={styles.heading}>
                {group}
            </Text>
            <View role="list">{namesIn(group).map(renderShortcut)}</View>
        </View>
    );

    return (
        <Dialog
            title="Keyboard shortcuts"
            scroll={false}
            onClose={onClose}
            actions={[{ label: 'Done', dataSet: { firstFocus: true }, onPress: () => onClose() }]}
            style={styles.dialog}
        >
            <ScrollView tabIndex={0} contentContainerStyle={styles.columns}>
                {dealGroups(Math.min(panes, 2)).map((groups) => (
                    <View key={groups[0]} style={styles.fill}>
                        {groups.map(renderGroup)}
                    </View>
                ))}
            </ScrollView>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: { maxWidth: 780 },
    columns: { flexDirection: 'row', gap: 40 },
    fill: { flex: 1 },
    heading: { marginTop: 10, marginBottom: 4 },
    row: { paddingVertical: 3, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
