import { useSession } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import { boundCommands, useKeys } from '../../components/use_keys.js';
import { listCommands } from './command_list.js';
import KeySheet from './key_sheet.js';
import Palette from './palette.js';

// Draws nothing until its keys are pressed.
export default function Commands() {
    const dialogs = useDialogs();
    const go = useGo();
    const { settings } = useSession();

    async function showPalette() {
        const chosen = await dialogs.show(Palette, { commands: listCommands(boundCommands(), go, settings) });
        if (chosen) await dialogs.attempt(chosen.run);
    }

    useKeys({ commands: showPalette, shortcuts: () => dialogs.show(KeySheet) });
    return null;
}
