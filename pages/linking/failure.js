import { useSession, useStore } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Notice from '../../components/notice.js';
import Intro from './intro.js';
import { useForm } from './use_form.js';

export default function Failure({ onRecover }) {
    const session = useSession();
    const error = useStore(session, (state) => state.error);
    const retry = useForm(session.retry);
    return (
        <>
            <Intro icon="alert-circle-outline" tone="danger" title="Foldaway can't open your notes">
                The keychain or the storage on this device gave an error. Your notes are still there. If
                trying again does not help, free some space and restart the device.
            </Intro>
            <Notice danger message={error.message || error.name} />
            <Button label="Try again" busy={retry.busy} onPress={retry.submit} />
            <Button kind="plain" label="Use a recovery phrase" onPress={onRecover} />
        </>
    );
}
