import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/use_styles.js';
import Button from '../button.js';
import Text from '../text.js';
import { useDialogs } from '../use_dialogs.js';
import { useGo } from '../use_go.js';
import { useKeys } from '../use_keys.js';
import { useLayout } from '../use_layout.js';
import FadeInView from './fade_in_view.js';

const SHOWN_MS = 8000;

const subscribeToNothing = () => () => {};

// The toast clears an open page's bottom toolbar or button and, on one pane, the tab bar and the + button.
// `go` is null outside an open vault.
function getBottomOffset(paneCount, go) {
    const isTabBarVisible = paneCount === 1 && go?.getState().open.length === 0;
    return isTabBarVisible ? 160 : 72;
}

export default function Toast({ message, undo, onClose }) {
    const styles = useStyles(makeStyles);
    const dialogs = useDialogs();
    const { panes } = useLayout();
    const go = useGo();
    const bottomOffset = useSyncExternalStore(go?.subscribe ?? subscribeToNothing, () =>
        getBottomOffset(panes, go),
    );
    const marginBottom = useSafeAreaInsets().bottom + bottomOffset;
    const [isHovered, setIsHovered] = useState(false);
    const expire = useEffectEvent(onClose);

    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
    useEffect(() => {
        if (isHovered) return undefined;
        const timer = setTimeout(() => expire(), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [isHovered]);

    const handleUndo = () => {
        onClose();
        dialogs.attempt(undo);
    };
    useKeys({ undo: undo && handleUndo });

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[
                StyleSheet.absoluteFill,
                styles.container,
                undo ? styles.interactive : styles.passive,
                panes > 1 && styles.inCorner,
            ]}
        >
            <FadeInView
                onPointerEnter={() => setIsHovered(true)}
                onPointerLeave={() => setIsHovered(false)}
                style={[styles.toast, { marginBottom }]}
            >
                <Text kind="small" role="alert" numberOfLines={4} style={styles.message}>
                    {message}
                </Text>
                {undo && <Button kind="plain" label="Undo" onPress={handleUndo} />}
            </FadeInView>
        </KeyboardAvoidingView>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        container: {
            paddingHorizontal: 24,
            alignItems: 'center',
            justifyContent: 'flex-end',
        },
        interactive: { pointerEvents: 'box-none' },
        passive: { pointerEvents: 'none' },
        inCorner: { alignItems: 'flex-end', paddingStart: '55%' },
        toast: {
            maxWidth: '100%',
            minHeight: 52,
            padding: 4,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'center',
            borderWidth: 1,
            borderColor: theme.colors.edge,
            backgroundColor: theme.colors.raised,
            boxShadow: `0 6px 20px -8px ${theme.colors.scrim}`,
        },
        message: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 8 },
    });
