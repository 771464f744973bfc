import Dialog from '../dialog.js';

export default function ConfirmDialog({
    title,
    message,
    confirmLabel = 'Continue',
    cancelLabel = 'Cancel',
    danger,
    onClose,
}) {
    const confirm = {
        label: confirmLabel,
        kind: danger ? 'danger' : 'primary',
        dataSet: { firstFocus: !danger },
        onPress: () => onClose(true),
    };
    return (
        <Dialog
            title={title}
            message={message}
            onClose={onClose}
            actions={[{ label: cancelLabel, onPress: () => onClose(false) }, confirm]}
        />
    );
}
