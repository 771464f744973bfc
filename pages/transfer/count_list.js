import { StyleSheet, View } from 'react-native';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';

const CONTENT_ROWS = [
    { key: 'notes', icon: 'text-box-outline', label: 'Notes' },
    { key: 'lists', icon: 'format-list-checks', label: 'To-do lists' },
    { key: 'folders', icon: 'folder-outline', label: 'Folders' },
    { key: 'photos', icon: 'image-outline', label: 'Photos' },
];

// One row per non-zero value of `counts`. `extraRows` follow the content rows.
export default function CountList({ counts, extraRows }) {
    const rows = [...CONTENT_ROWS, ...extraRows].filter(({ key }) => counts[key] > 0);
    return (
        <View role="list" style={styles.list}>
            {rows.map(({ key, icon, label }) => (
                <View key={key} role="listitem" accessible style={styles.row}>
                    <Icon name={icon} size={22} />
                    <Text style={styles.label}>{label}</Text>
                    <Text bold>{counts[key].toLocaleString('en')}</Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { paddingVertical: 4 },
    row: { paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
    label: { flex: 1 },
});
