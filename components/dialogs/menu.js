import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/use_styles.js';
import { stepFocus } from '../browser.js';
import { useKeys } from '../use_keys.js';
import Backdrop from './backdrop.js';
import MenuItem from './menu_item.js';

const WIDTH = 248;
const MARGIN = 8;

// Under the anchor if it fits, else over it, else against the bottom of the window. A button's menu lines up
// with its far edge, and a pointer's starts at the pointer.
function placeMenu({ x, y, width = 0, height = 0 }, wanted, screen, insets) {
    const left = Math.max(MARGIN, Math.min(width ? x + width - WIDTH : x, screen.width - WIDTH - MARGIN));
    const [ceiling, floor] = [insets.top + MARGIN, screen.height - insets.bottom - MARGIN];
    const top = Math.max(y + height, ceiling);
    if (top + wanted <= floor) return { left, top, maxHeight: floor - top };
    const foot = y - MARGIN - wanted >= ceiling ? y - MARGIN : floor;
    return { left, bottom: screen.height - foot, maxHeight: foot - ceiling };
}

export default function Menu({ label, items, anchor, onClose }) {
    const styles = useStyles(makeStyles);
    const screen = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const ref = useRef(null);
    const shown = items.filter(Boolean);
    const wanted = shown.length * 46 * Math.max(1, screen.fontScale) + 16;
    useKeys({ next: () => stepFocus(ref.current, 1), previous: () => stepFocus(ref.current, -1) });
    return (
        <>
            <Backdrop clear onDismiss={onClose} />
            <View
                ref={ref}
                role="menu"
                aria-label={label}
                onAccessibilityEscape={() => onClose()}
                style={[styles.menu, placeMenu(anchor, wanted, screen, insets)]}
            >
                <ScrollView contentContainerStyle={styles.items}>
                    {shown.map((item, index) => (
                        <MenuItem
                            key={item.label}
                            {...item}
                            divided={item.divided && index > 0}
                            onPress={() => onClose(item)}
                        />
                    ))}
                </ScrollView>
            </View>
        </>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        // A menu floats over cards of its own color, so it alone has an edge.
        menu: {
            position: 'absolute',
            width: WIDTH,
            borderRadius: 12,
            borderWidth: 1,
            borderColor: theme.colors.edge,
            backgroundColor: theme.colors.raised,
            boxShadow: `0 8px 28px -6px ${theme.colors.scrim}`,
        },
        items: { padding: 6 },
    });
