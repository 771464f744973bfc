import { useLayoutEffect, useMemo, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStyles } from '../theme/use_styles.js';
import { inBrowser, swallowClick } from './browser.js';
import Icon from './icon.js';
import Text from './text.js';
import Touchable from './touchable.js';

const REACH = 96;

function createSwipe(setOpen) {
    const shift = new Animated.Value(0);
    let rest = 0;
    const settle = (open) => {
        rest = open ? -REACH : 0;
        Animated.timing(shift, { toValue: rest, duration: 140, useNativeDriver: !inBrowser }).start(
            ({ finished }) => finished && setOpen(open),
        );
    };
    const reset = () => {
        rest = 0;
        shift.setValue(0);
        setOpen(false);
    };
    const gesture = (enabled) =>
        Gesture.Pan()
            .enabled(enabled)
            .runOnJS(true)
            .activeOffsetX([-12, 12])
            .failOffsetY([-12, 12])
            .onStart(() => setOpen(true))
            .onUpdate(({ translationX }) =>
                shift.setValue(Math.max(-REACH * 1.25, Math.min(0, rest + translationX))),
            )
            .onEnd(({ translationX }, completed) => {
                if (completed) swallowClick();
                settle(completed && rest + translationX < -REACH / 2);
            });
    return { shift, settle, reset, gesture };
}

// A swipe uncovers Delete. Nothing is drawn behind a row until then, so long lists stay cheap.
// A list that recycles its rows passes `id`, which closes the row when it takes another item.
export default function SwipeToDelete({ id, onDelete, enabled = true, radius = 16, children }) {
    const styles = useStyles(makeStyles);
    const [open, setOpen] = useState(false);
    const [swipe] = useState(() => createSwipe(setOpen));
    const gesture = useMemo(() => swipe.gesture(enabled), [swipe, enabled]);
    useLayoutEffect(() => (open ? swipe.reset : undefined), [swipe, open, id, enabled]);

    const remove = () => {
        swipe.reset();
        onDelete();
    };

    return (
        <View style={open && { overflow: 'hidden', borderRadius: radius }}>
            {open && (
                <Touchable filled onPress={remove} style={[styles.delete, { borderRadius: radius }]}>
                    <Icon name="trash-can-outline" size={20} tone="onAccent" />
                    <Text kind="detail" bold tone="onAccent" maxFontSizeMultiplier={1.4}>
                        Delete
                    </Text>
                </Touchable>
            )}
            <GestureDetector gesture={gesture} touchAction="pan-y" userSelect="auto">
                <Animated.View style={{ transform: [{ translateX: swipe.shift }] }}>
                    {children}
                    {open && (
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={() => swipe.settle(false)}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </Animated.View>
            </GestureDetector>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        delete: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            right: 0,
            width: REACH - 8,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: theme.colors.danger,
        },
    });
