import { StyleSheet, View } from 'react-native';
import IconButton from './icon_button.js';
import Text from './text.js';

// The children are the buttons at the far end.
export default function Header({ title, onBack, children }) {
    return (
        <View style={styles.header}>
            {onBack && <IconButton icon="arrow-left" label="Back" tone="text" onPress={() => onBack()} />}
            <View style={[styles.title, !onBack && styles.titleFirst]}>
                {Boolean(title) && (
                    <Text
                        kind="heading"
                        role="heading"
                        aria-level={1}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.5}
                    >
                        {title}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 56, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center', gap: 2 },
    title: { flex: 1 },
    titleFirst: { paddingStart: 10 },
});
