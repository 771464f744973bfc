import { StyleSheet } from 'react-native';
import Text from './text.js';
import Touchable from './touchable.js';
import { useDropTarget } from './use_drop_target.js';

export const MAX_CRUMB_FONT_SCALE = 1.5;

// When the line is too short, crumbs give up room unless they are `whole`.
export default function Crumb({ folderId, title, label, current, whole, onPress }) {
    const drop = useDropTarget(folderId);
    return (
        <Touchable
            filled
            label={label}
            aria-current={current ? 'page' : undefined}
            dataSet={drop.dataSet}
            onPress={onPress}
            style={[styles.crumb, !whole && styles.yielding]}
        >
            {({ hovered }) => (
                <Text
                    kind="small"
                    bold={current}
                    tone={current || hovered || drop.over ? 'text' : 'quiet'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_CRUMB_FONT_SCALE}
                    style={drop.over && styles.over}
                >
                    {title}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // The target reaches halfway over the separators.
    crumb: {
        minHeight: 44,
        marginHorizontal: -6,
        paddingHorizontal: 6,
        borderRadius: 8,
        justifyContent: 'center',
        outlineOffset: -2,
    },
    yielding: { flexShrink: 1, minWidth: 44, maxWidth: 200 },
    over: { textDecorationLine: 'underline' },
});
