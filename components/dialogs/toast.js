import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/use_styles.js';
import Button from '../button.js';
import Text from '../text.js';
import { useDialogs } from '../use_dialogs.js';
import { useKeys } from '../use_keys.js';
import { useLayout } from '../use_layout.js';

const SHOWN_MS = 8000;
const ABOVE_NEW_BUTTON = 160;

export default function Toast({ message, undo, onClose }) {
    const styles = useStyles(makeStyles);
    const dialogs = useDialogs();
    const { panes } = useLayout();
    const marginBottom = useSafeAreaInsets().bottom + (panes === 1 ? ABOVE_NEW_BUTTON : 24);
    const [held, setHeld] = useState(false);
    const expire = useEffectEvent(onClose);

    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
    useEffect(() => {
        if (held) return undefined;
        const timer = setTimeout(() => expire(), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [held]);

    const takeBack = () => {
        onClose();
        dialogs.attempt(undo);
    };
    useKeys({ undo: undo && takeBack });

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[StyleSheet.absoluteFill, styles.place, panes > 1 && styles.inCorner]}
        >
            <View
                onPointerEnter={() => setHeld(true)}
                onPointerLeave={() => setHeld(false)}
                style={[styles.toast, { marginBottom }]}
            >
                <Text kind="small" role="alert" numberOfLines={4} style={styles.message}>
                    {message}
                </Text>
                {undo && <Button kind="plain" label="Undo" onPress={takeBack} />}
            </View>
        </KeyboardAvoidingView>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        place: {
            paddingHorizontal: 24,
            alignItems: 'center',
            justifyContent: 'flex-end',
            pointerEvents: 'box-none',
        },
        inCorner: { alignItems: 'flex-end', paddingStart: '55%' },
        toast: {
            maxWidth: '100%',
            minHeight: 52,
            padding: 4,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'center',
            backgroundColor: theme.colors.selected,
            boxShadow: `0 6px 20px -8px ${theme.colors.scrim}`,
        },
        message: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 8 },
    });
