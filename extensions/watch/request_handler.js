import { addText } from '../add_text.js';
import { requestSync } from '../request_sync.js';
import { readPageBatch } from './page_batch.js';
import { createPageReader } from './page_reader.js';

// Ends an unlock if the watch's `lock` request is lost.
export const TOKEN_LIFETIME_MS = 5 * 60_000;

const createLibraryView = (library) => ({ library, pageReader: createPageReader(library) });

// Returns the function that answers watch requests for `vault`. The watch's lock state is separate from the
// phone's: unlocking on one device unlocks nothing on the other.
export function createRequestHandler({ vault, session, codec, watchState, getContext }) {
    const lockedView = createLibraryView(vault.withOwnLocks());
    let grant = null;

    const isAppLockOn = () => session.settings.get().appLock;

    function getUnlockedView(token) {
        // Math.abs, because the clock can be set back.
        if (grant && Math.abs(Date.now() - grant.issuedAt) > TOKEN_LIFETIME_MS) grant = null;
        return grant && grant.token === token ? grant.view : null;
    }

    async function handleStatus() {
        const revision = isAppLockOn() ? undefined : await lockedView.pageReader.getRootRevision();
        return { status: 'ok', context: getContext(), revision };
    }

    async function handleRead(request) {
        if (!request.token && isAppLockOn()) return { status: 'locked' };
        const view = request.token ? getUnlockedView(request.token) : lockedView;
        if (!view) return { status: 'expired' };
        return { status: 'ok', pages: await readPageBatch(request, view.pageReader, codec) };
    }

    async function handleUnlock({ code, token }) {
        const { proof } = await session.passcode.check(code);
        if (!proof) {
            const retryAfterSeconds = Math.ceil(session.passcode.waitMs() / 1000);
            return retryAfterSeconds > 0 ? { status: 'lockout', retryAfterSeconds } : { status: 'rejected' };
        }
        // A vault can have two passcodes, so a second unlock extends the first.
        const view = getUnlockedView(token) ?? createLibraryView(vault.withOwnLocks());
        view.library.unlock(view.library.lockedWithin(null), proof);
        grant = { view, token: vault.newId(), issuedAt: Date.now() };
        return { status: 'ok', token: grant.token };
    }

    function handleLock({ token }) {
        if (getUnlockedView(token)) grant = null;
        return { status: 'ok' };
    }

    async function handleAdd(request) {
        await addText(vault, request);
        requestSync(session);
        return { status: 'ok' };
    }

    // A request that is retried after a lost reply must not overwrite a later change to the item.
    async function handleSetDone({ id, itemId, done, token }) {
        const unlockedView = getUnlockedView(token);
        const { library } = unlockedView ?? lockedView;
        const item = library.entry(itemId);
        if (item?.type !== 'item' || watchState.isRequestApplied(id)) return { status: 'ok' };
        if (item.isLocked || (!unlockedView && isAppLockOn())) return { status: 'locked' };
        await library.setDone([itemId], done);
        await watchState.markRequestApplied(id);
        requestSync(session);
        return { status: 'ok' };
    }

    const handlers = {
        status: handleStatus,
        read: handleRead,
        unlock: handleUnlock,
        lock: handleLock,
        add: handleAdd,
        setDone: handleSetDone,
    };
    return (request) => handlers[request.type](request);
}
