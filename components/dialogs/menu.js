import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/use_styles.js';
import { stepFocus } from '../browser.js';
import { useKeys } from '../use_keys.js';
import Backdrop from './backdrop.js';
import { getMenuFrame } from './menu_frame.js';
import MenuItem from './menu_item.js';

export default function Menu({ label, items, anchor, onClose }) {
    const styles = useStyles(makeStyles);
    const screen = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const ref = useRef(null);
    const visibleItems = items.filter(Boolean);
    const frame = getMenuFrame({ anchor, itemCount: visibleItems.length, screen, insets });
    useKeys({ next: () => stepFocus(ref.current, 1), previous: () => stepFocus(ref.current, -1) });
    return (
        <>
            <Backdrop clear onDismiss={onClose} />
            <View
                ref={ref}
                role="menu"
                aria-label={label}
                onAccessibilityEscape={() => onClose()}
                style={[styles.menu, frame]}
            >
                <ScrollView contentContainerStyle={styles.items}>
                    {visibleItems.map((item, index) => (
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
            borderRadius: 12,
            borderWidth: 1,
            borderColor: theme.colors.edge,
            backgroundColor: theme.colors.raised,
            boxShadow: `0 8px 28px -6px ${theme.colors.scrim}`,
        },
        items: { padding: 6 },
    });
