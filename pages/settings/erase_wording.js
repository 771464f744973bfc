import { countOf } from '../../components/count_of.js';
import { describeCounts } from '../library/item_wording.js';

function describeOtherCopies({ mode, waiting, lastSyncAt }) {
    if (mode !== 'on' || !lastSyncAt) {
        return "This device isn't syncing, so it may hold the only copy. To keep one, save a backup first.";
    }
    const kept =
        'The server and your other devices keep their copy. To reach it again you need one of those devices, or the recovery phrase.';
    return waiting > 0 ? `${kept} ${countOf(waiting, 'change')} not yet synced will be lost.` : kept;
}

// Exactly what "Delete all data" takes, as paragraphs. `scope` is 'device' or 'everywhere'.
export function describeErasing(scope, counts, sync) {
    const contents = describeCounts(counts) ?? 'your empty library';
    const what = `${contents}, with all photos, earlier versions and Recently deleted`;
    const afterwards =
        'This device also forgets its key, passcode and settings, and starts as a fresh install.';
    if (scope === 'device')
        return [`This deletes ${what}, from this device.`, describeOtherCopies(sync), afterwards];
    return [
        `This deletes ${what}, from this device, the server and every linked device.`,
        "It can't be undone. A device that is offline loses them at its next sync, and keeps its passcode.",
        afterwards,
    ];
}
