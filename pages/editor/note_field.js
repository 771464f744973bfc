import { useLayoutEffect, useState } from 'react';
import { useStore } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { useKeys } from '../../components/use_keys.js';
import GrowingInput from './growing_input.js';

// The right-to-left blocks of Unicode, with the high surrogates of those beyond the basic plane.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ud802\ud803\ud83a\ud83b\ufb1d-\ufdff\ufe70-\ufefc]/;

// With dir="auto", Chromium lays out the whole paragraph at each keystroke instead of the changed lines.
const getDirection = (text) => (RIGHT_TO_LEFT.test(text) ? 'auto' : 'ltr');

// The title or the body. It is the only component that renders at every keystroke.
export default function NoteField({ writing, field, inputRef, ...rest }) {
    const text = useStore(writing, (state) => state[field]);
    const placement = useStore(writing, (state) =>
        state.placement?.field === field ? state.placement : null,
    );
    // On a phone, focus() is ignored until the screen is attached to the window. autoFocus waits for that.
    const [autoFocus] = useState(!inBrowser && Boolean(placement?.focus));

    useLayoutEffect(() => {
        if (!placement) return;
        const { start, end, focus } = placement;
        if (inBrowser) inputRef.current.setSelectionRange(start, end);
        else inputRef.current.setSelection(start, end);
        if (focus) inputRef.current.focus();
    }, [inputRef, placement]);

    const runIfFocused = (action) => (event) => event.target === inputRef.current && action();
    useKeys({ undoTyping: runIfFocused(writing.undo), redoTyping: runIfFocused(writing.redo) });

    return (
        <GrowingInput
            ref={inputRef}
            autoFocus={autoFocus}
            value={text}
            dir={inBrowser ? getDirection(text) : undefined}
            scrollEnabled={false}
            onChangeText={(typed) =>
                writing.type(field, field === 'title' ? typed.replace(/\n+/g, ' ') : typed)
            }
            onSelectionChange={({ nativeEvent }) => {
                if (inputRef.current?.isFocused()) writing.noteCaret(field, nativeEvent.selection);
            }}
            onBlur={writing.flush}
            {...rest}
        />
    );
}
