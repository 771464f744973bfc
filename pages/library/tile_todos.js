import { StyleSheet, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';

export default function TileTodos({ listId }) {
    const next = useVaultValue((vault) =>
        vault
            .items(listId)
            .filter(({ done }) => !done)
            .slice(0, 3)
            .map(({ text }) => text),
    );
    return next.map((text, index) => (
        <View key={index} style={styles.todo}>
            <Icon name="checkbox-blank-outline" size={16} />
            <Text kind="small" numberOfLines={1} style={styles.text}>
                {text}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    todo: { paddingVertical: 2, flexDirection: 'row', alignItems: 'center', gap: 6 },
    text: { flexShrink: 1 },
});
