import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../theme/use_styles.js';
import Button from './button.js';
import Backdrop from './dialogs/backdrop.js';
import Text from './text.js';

// The frame for a component shown by `useDialogs().show`. `actions` holds Button props, the main one last.
// Without `onClose` it can't be dismissed; a `firm` one, which holds typed text, ignores presses outside it.
export default function Dialog({
    title,
    label = title,
    message,
    actions = [],
    onClose,
    firm,
    scroll = true,
    atTop,
    style,
    children,
}) {
    const styles = useStyles(makeStyles);
    const buttons = actions.filter(Boolean);
    const content = (
        <>
            {Boolean(title) && (
                <Text kind="title" role="heading" aria-level={2} numberOfLines={3} style={styles.title}>
                    {title}
                </Text>
            )}
            {Boolean(message) && <Text>{message}</Text>}
            {children}
        </>
    );
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Backdrop onDismiss={onClose} firm={firm} />
            <SafeAreaView style={styles.fill}>
                <View style={[styles.fill, styles.place, atTop && styles.atTop]}>
                    <View
                        role="dialog"
                        aria-modal
                        aria-label={label}
                        onAccessibilityEscape={() => onClose?.()}
                        style={[styles.dialog, style]}
                    >
                        {scroll ? (
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={styles.content}
                            >
                                {content}
                            </ScrollView>
                        ) : (
                            <View style={[styles.content, styles.flexible]}>{content}</View>
                        )}
                        {buttons.length > 0 && (
                            <View style={styles.actions}>
                                {buttons.map((action, index) => (
                                    <Button
                                        key={index}
                                        kind={index === buttons.length - 1 ? 'primary' : 'plain'}
                                        {...action}
                                    />
                                ))}
                            </View>
                        )}
                    </View>
                </View>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        fill: { flex: 1, pointerEvents: 'box-none' },
        place: { padding: 16, alignItems: 'center', justifyContent: 'center' },
        atTop: { justifyContent: 'flex-start', paddingTop: 72 },
        dialog: {
            width: '100%',
            maxWidth: 420,
            flexShrink: 1,
            borderRadius: 12,
            overflow: 'hidden',
            backgroundColor: theme.colors.card,
        },
        title: { fontSize: 18, lineHeight: 24 },
        content: { padding: 20, gap: 12 },
        flexible: { flexGrow: 1, flexShrink: 1 },
        actions: {
            padding: 20,
            paddingTop: 0,
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'flex-end',
            gap: 8,
        },
    });
