import { useState } from 'react';
import Button from '../../components/button.js';
import Card from '../../components/card.js';
import SwitchRow from '../../components/switch_row.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import Intro from './intro.js';
import PhraseCard from './phrase_card.js';
import Secret from './secret.js';

const SAVED = 'I have saved these words';

export default function SavePhrase({ onSaved }) {
    const dialogs = useDialogs();
    const go = useGo();
    const [isSaved, setSaved] = useState(false);

    async function finish() {
        await onSaved();
        go.tab('Settings');
    }

    return (
        <>
            <Intro icon="key-outline" title="Save your recovery phrase">
                These words link your other devices, and bring your notes back if you lose them all. Write
                them down or put them in a password manager. Nobody can reset them for you.
            </Intro>
            <Secret>
                {({ phrase }) => (
                    <>
                        <PhraseCard phrase={phrase} />
                        <Card>
                            <SwitchRow label={SAVED} value={isSaved} onValueChange={setSaved} />
                        </Card>
                        <Button label="Done" disabled={!isSaved} onPress={() => dialogs.attempt(finish)} />
                    </>
                )}
            </Secret>
        </>
    );
}
