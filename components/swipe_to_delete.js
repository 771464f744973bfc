import { useId, useLayoutEffect, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from '../session/store.js';
import { useStyles } from '../theme/use_styles.js';
import { useStore } from './app_context.js';
import { swallowClick } from './browser.js';
import Icon from './icon.js';
import Text from './text.js';
import Touchable from './touchable.js';

const BUTTON_WIDTH = 88;
const OPEN_OFFSET = -(BUTTON_WIDTH + 8);
const MIN_OFFSET = OPEN_OFFSET * 1.25;
const SNAP_TIMING = { duration: 140 };

// At most one row is open at a time.
const openRowStore = createStore({ rowId: null });

const openRow = (rowId) => openRowStore.set({ rowId });

function closeRow(rowId) {
    if (openRowStore.getState().rowId === rowId) openRowStore.set({ rowId: null });
}

function animateClose(offset, rowId) {
    'worklet';
    offset.set(
        withTiming(0, SNAP_TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(closeRow, rowId);
        }),
    );
}

// The callbacks are worklets: on a phone they run on the UI thread.
function createSwipeGesture(offset, rowId) {
    return Gesture.Pan()
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(openRow, rowId))
        .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, MIN_OFFSET, 0)))
        .onEnd((event, isSuccessful) => {
            if (isSuccessful) scheduleOnRN(swallowClick);
            if (isSuccessful && offset.get() < OPEN_OFFSET / 2) {
                offset.set(withTiming(OPEN_OFFSET, SNAP_TIMING));
            } else {
                animateClose(offset, rowId);
            }
        });
}

// A left swipe reveals a Delete button, which is mounted only while the row is open.
// A list that recycles its rows passes `id`, so that the row closes when it receives another item.
export default function SwipeToDelete({ id, onDelete, enabled = true, radius = 16, children }) {
    const styles = useStyles(makeStyles);
    const rowId = useId();
    const isOpen = useStore(openRowStore, (state) => state.rowId === rowId);
    const offset = useSharedValue(0);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const gesture = useMemo(
        () => createSwipeGesture(offset, rowId).enabled(enabled),
        [offset, rowId, enabled],
    );

    useLayoutEffect(() => closeRow(rowId), [rowId, id, enabled]);
    useLayoutEffect(() => {
        if (!isOpen) offset.set(0);
    }, [isOpen, offset]);

    function handleDelete() {
        closeRow(rowId);
        onDelete();
    }

    return (
        // Without `collapsable`, the style change would reparent the native views and cancel the gesture.
        <View collapsable={false} style={isOpen && { overflow: 'hidden', borderRadius: radius }}>
            {isOpen && (
                <Touchable
                    filled
                    onPress={handleDelete}
                    style={[styles.deleteButton, { borderRadius: radius }]}
                >
                    <Icon name="trash-can-outline" size={20} tone="onAccent" />
                    <Text kind="detail" bold tone="onAccent" maxFontSizeMultiplier={1.4}>
                        Delete
                    </Text>
                </Touchable>
            )}
            <GestureDetector gesture={gesture} touchAction="pan-y" userSelect="auto">
                <Animated.View style={offsetStyle}>
                    {children}
                    {isOpen && (
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={() => animateClose(offset, rowId)}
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
        deleteButton: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            right: 0,
            width: BUTTON_WIDTH,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: theme.colors.danger,
        },
    });
