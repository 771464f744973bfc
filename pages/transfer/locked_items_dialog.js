import Dialog from '../../components/dialog.js';

export default function LockedItemsDialog({ isRetry, onClose }) {
    return (
        <Dialog
            title={isRetry ? 'Include items under your other passcode?' : 'Include locked items?'}
            message="A Markdown export is not encrypted. Anyone who gets the file can read everything in it."
            onClose={onClose}
            actions={[
                { label: 'Cancel', onPress: () => onClose() },
                { label: 'Leave out', onPress: () => onClose('exclude') },
                { label: 'Include', onPress: () => onClose('include') },
            ]}
        />
    );
}
