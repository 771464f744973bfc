import { useEffect, useRef, useState } from 'react';
import Dialog from '../dialog.js';
import TextField from '../text_field.js';
import { useSubmit } from './use_submit.js';

export default function PromptDialog({
    title,
    message,
    initial = '',
    confirmLabel = 'Save',
    submit,
    onClose,
    ...field
}) {
    const [text, setText] = useState(initial);
    const { run, busy, error, clearError } = useSubmit(submit, onClose);
    const inputRef = useRef(null);

    useEffect(() => {
        if (error) inputRef.current.focus();
    }, [error]);

    return (
        <Dialog
            title={title}
            message={message}
            onClose={onClose}
            firm={text !== initial}
            actions={[
                { label: 'Cancel', onPress: () => onClose() },
                { label: confirmLabel, busy, onPress: () => run(text) },
            ]}
        >
            <TextField
                ref={inputRef}
                autoFocus
                // The web selects on a timer, which would overwrite the first character typed into an empty field.
                selectTextOnFocus={initial !== '' && text === initial}
                returnKeyType="done"
                blurOnSubmit={false}
                value={text}
                error={error}
                onChangeText={(typed) => {
                    setText(typed);
                    clearError();
                }}
                onSubmitEditing={() => run(text)}
                {...field}
            />
        </Dialog>
    );
}
