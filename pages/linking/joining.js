import { useSession, useStore } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Notice from '../../components/notice.js';
import { useDialogs } from '../../components/use_dialogs.js';
import Intro from './intro.js';
import Progress from './progress.js';

const KINDS = {
    join: { icon: 'cloud-download-outline', title: 'Joining your library' },
    refill: { icon: 'cloud-download-outline', title: 'Bringing your notes back' },
    replace: { icon: 'key-change', title: 'Replacing the key' },
};

const STEPS = {
    download: 'Receiving your notes',
    copy: "Copying this device's notes",
    upload: 'Sending the new copy',
};

export default function Joining() {
    const session = useSession();
    const dialogs = useDialogs();
    const move = useStore(session, (state) => state.move);
    return (
        <>
            <Intro {...KINDS[move.kind]}>
                If you close Foldaway, this carries on when you open it again.
            </Intro>
            {move.error ? (
                <>
                    <Notice danger message={move.error.message} />
                    <Button label="Try again" onPress={session.retry} />
                </>
            ) : (
                <Progress label={STEPS[move.step] ?? 'Working'} progress={move.progress} />
            )}
            <Button kind="plain" label="Cancel" onPress={() => dialogs.attempt(session.linking.cancelMove)} />
        </>
    );
}
