import { useLayoutEffect, useRef } from 'react';
import { useStore } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { useKeys } from '../../components/use_keys.js';
import GrowingInput from './growing_input.js';

// The title or the body. It is the only component that renders at every keystroke.
export default function NoteField({ writing, field, ...rest }) {
    const input = useRef(null);
    const text = useStore(writing, (state) => state[field]);
    const placement = useStore(writing, (state) =>
        state.placement?.field === field ? state.placement : null,
    );

    useLayoutEffect(() => {
        if (!placement) return;
        const { start, end, focus } = placement;
        if (inBrowser) input.current.setSelectionRange(start, end);
        else input.current.setSelection(start, end);
        if (focus) input.current.focus();
    }, [placement]);

    const whenFocused = (work) => (event) => event.target === input.current && work();
    useKeys({ undoTyping: whenFocused(writing.undo), redoTyping: whenFocused(writing.redo) });

    return (
        <GrowingInput
            ref={input}
            value={text}
            scrollEnabled={false}
            onChangeText={(typed) =>
                writing.type(field, field === 'title' ? typed.replace(/\n+/g, ' ') : typed)
            }
            onSelectionChange={({ nativeEvent }) => {
                if (input.current?.isFocused()) writing.noteCaret(field, nativeEvent.selection);
            }}
            onBlur={writing.flush}
            {...rest}
        />
    );
}
