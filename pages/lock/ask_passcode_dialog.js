import { useSession } from '../../components/app_context.js';
import PadDialog from './pad_dialog.js';
import { proofOf } from './proofs.js';

// Closes with the proof of a right code, unless `accept(proof)` refuses it by throwing.
export default function AskPasscodeDialog({ accept, onClose, ...words }) {
    const { passcode } = useSession();

    async function submit(code) {
        const proof = proofOf(await passcode.check(code));
        await accept?.(proof);
        onClose(proof);
    }

    return <PadDialog submit={submit} onClose={onClose} {...words} />;
}
