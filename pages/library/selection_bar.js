import { StyleSheet, View } from 'react-native';
import { useStore, useVault } from '../../components/app_context.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useStyles } from '../../theme/use_styles.js';

export default function SelectionBar({ readIds, selection, actions }) {
    const styles = useStyles(makeStyles);
    const vault = useVault();
    const none = useStore(selection, (state) => !state.selected?.size);
    const buttons = [
        ['Favorite', 'star-outline', actions.toggleFavorite, 'text'],
        ['Move', 'folder-move-outline', actions.move, 'text'],
        ['Delete', 'trash-can-outline', actions.remove, 'danger'],
    ];
    return (
        <View role="toolbar" aria-label="Selected items" style={styles.bar}>
            {buttons.map(([label, icon, action, tone]) => (
                <Touchable
                    key={label}
                    label={label}
                    disabled={none}
                    onPress={() => action(selection.among(readIds(vault)))}
                    style={styles.button}
                >
                    <Icon name={icon} size={22} tone={tone} />
                    <Text kind="detail" tone={tone} maxFontSizeMultiplier={1.4}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        bar: {
            marginHorizontal: 16,
            marginTop: 8,
            marginBottom: 12,
            padding: 4,
            borderRadius: 16,
            flexDirection: 'row',
            backgroundColor: theme.colors.card,
        },
        button: { flex: 1, paddingVertical: 7, borderRadius: 12, alignItems: 'center', gap: 2 },
    });
