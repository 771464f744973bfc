import { StyleSheet, View } from 'react-native';
import IconButton from './icon_button.js';
import Text from './text.js';

const LONG_TITLE_LENGTH = 18;

// The children are the buttons at the far end.
export default function Header({ title, onBack, children }) {
    const isLongTitle = Boolean(children) && title?.length > LONG_TITLE_LENGTH;
    return (
        <View style={styles.header}>
            {onBack && <IconButton icon="arrow-left" label="Back" tone="text" onPress={() => onBack()} />}
            <View style={[styles.title, !onBack && styles.titleFirst]}>
                {Boolean(title) && (
                    <Text
                        kind="heading"
                        role="heading"
                        aria-level={1}
                        numberOfLines={isLongTitle ? 2 : 1}
                        maxFontSizeMultiplier={1.5}
                        style={[styles.titleText, isLongTitle && styles.longTitleText]}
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
    // Right-to-left titles start beside the Back button too.
    titleText: { textAlign: 'left' },
    longTitleText: { fontSize: 17, lineHeight: 22 },
    titleFirst: { paddingStart: 10 },
});
