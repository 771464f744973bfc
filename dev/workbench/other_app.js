import { useState } from 'react';
import Button from '../../components/button.js';
import TextField from '../../components/text_field.js';
import Panel from './panel.js';

export default function OtherApp({ phoneSystem }) {
    const [text, setText] = useState('foldaway://todo');
    return (
        <Panel title="Another app stand-in">
            <TextField label="Link or text" value={text} onChangeText={setText} />
            <Button
                kind="secondary"
                icon="link-variant"
                label="Open as a link"
                onPress={() => phoneSystem.openUrl(text)}
            />
            <Button
                kind="secondary"
                icon="export-variant"
                label="Share to Foldaway"
                onPress={() => phoneSystem.addInboxItem('note', text)}
            />
        </Panel>
    );
}
