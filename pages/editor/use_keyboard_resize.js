import { useRef } from 'react';

const MIN_KEYBOARD_HEIGHT = 120;

// Returns an onLayout handler that calls `onShrink` after the keyboard has shortened the view.
// Keyboard events fire too early: on Android, before KeyboardAvoidingView has resized anything.
export function useKeyboardResize(onShrink) {
    const previousHeight = useRef(0);
    return ({ nativeEvent: { layout } }) => {
        if (previousHeight.current - layout.height >= MIN_KEYBOARD_HEIGHT) onShrink();
        previousHeight.current = layout.height;
    };
}
