import { StyleSheet } from 'react-native';
import { useVaultValue } from '../app_context.js';
import Icon from '../icon.js';
import Text from '../text.js';
import Touchable from '../touchable.js';

export default function FolderChoice({ id, onPress }) {
    const folder = useVaultValue((vault) => vault.entry(id));
    if (!folder) return null;
    return (
        <Touchable label={folder.title} dataSet={{ row: id }} onPress={() => onPress(id)} style={styles.row}>
            <Icon name="folder" tone="accent" />
            <Text numberOfLines={1} style={styles.name}>
                {folder.title}
            </Text>
            {folder.isLocked && <Icon name="lock" size={18} />}
            <Icon name="chevron-right" size={22} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        paddingHorizontal: 8,
        borderRadius: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    name: { flex: 1, textAlign: 'left' },
});
