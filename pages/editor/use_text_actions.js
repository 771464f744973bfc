import { useParts, useSession } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';

// Menu items that hand text to other apps. `read` gives {title, body} at the moment of the press.
export function useTextActions(read) {
    const { clipboard, share } = useParts();
    const session = useSession();
    const dialogs = useDialogs();

    function whole() {
        const { title, body } = read();
        return { title, text: [title, body].filter(Boolean).join('\n\n') };
    }

    const ifWritten = (work) => () => (whole().text ? work(whole()) : dialogs.toast('There is no text yet'));
    const copy = ifWritten(async ({ text }) => {
        await clipboard.copy(text);
        dialogs.toast('Text copied');
    });
    const send = ifWritten((content) => session.duringPrompt(() => share.text(content)));

    return [
        { label: 'Copy text', icon: 'content-copy', divided: true, onPress: copy },
        share && { label: 'Share', icon: 'export-variant', onPress: send },
    ];
}
