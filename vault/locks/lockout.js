import { Refusal } from '../refusal.js';
import { createTurns } from '../turns.js';

const NAME = 'lockout';
const FREE_MISSES = 4;
const FIRST_WAIT_MS = 30_000;
const SAVE_EVERY_MS = 10_000;
const CLEAR = { attempt: 0, misses: 0, waitMs: 0 };

const waitAfter = (misses) => (misses > FREE_MISSES ? FIRST_WAIT_MS * 2 ** (misses - FREE_MISSES - 1) : 0);

// The one count of wrong codes. What is stored is the wait still to serve, and only the monotonic clock of a
// running app counts it down, so neither a restart nor a changed date shortens it.
export function createLockout({ keychain, windows }, onChange) {
    const inTurn = createTurns(windows, NAME);
    let stored = CLEAR;
    let endsAt = 0;
    let timer;

    const waitMs = () => Math.max(0, Math.ceil(endsAt - performance.now()));

    function adopt(next) {
        const end = performance.now() + next.waitMs;
        endsAt = next.attempt === stored.attempt ? Math.min(endsAt, end) : end;
        stored = next;
    }

    const read = async () => adopt(JSON.parse(await keychain.get(NAME)) ?? CLEAR);

    async function write(next) {
        await keychain.set(NAME, JSON.stringify(next));
        adopt(next);
        windows?.announce(NAME);
    }

    async function saveProgress() {
        await read();
        if (waitMs() < stored.waitMs) await write({ ...stored, waitMs: waitMs() });
    }

    function tick() {
        clearTimeout(timer);
        const left = waitMs();
        if (left > 0) timer = setTimeout(tick, left % 1000 || 1000);
        const served = stored.waitMs - left;
        // Progress that can't be saved only makes the wait longer after a restart.
        if (served >= SAVE_EVERY_MS || (served > 0 && left === 0)) inTurn(saveProgress).catch(() => {});
        onChange();
    }

    // The miss is stored before the code is checked, so killing the app during a check gains nothing.
    async function countMiss() {
        try {
            await read();
            if (waitMs() > 0) return false;
            const misses = stored.misses + 1;
            await write({ attempt: stored.attempt + 1, misses, waitMs: waitAfter(misses) });
            return true;
        } catch (cause) {
            const message = "The passcode can't be checked, because this device can't save. Free some space.";
            throw new Refusal('lockout_unsaved', message, { cause });
        }
    }

    async function attempt(findOpened, passcodeCount) {
        if (!(await countMiss())) return { waitMs: waitMs() };
        const passcodeIds = await findOpened();
        if (passcodeIds.length === 0) {
            endsAt = performance.now() + stored.waitMs;
            return stored.waitMs > 0 ? { wrong: true, waitMs: stored.waitMs } : { wrong: true };
        }
        // Knowing one of two passcodes must not buy free guesses at the other.
        const misses = passcodeIds.length === passcodeCount ? 0 : Math.min(stored.misses - 1, FREE_MISSES);
        await write({ ...stored, misses, waitMs: 0 });
        return { proof: { passcodeIds } };
    }

    // A count that can't be read stops the next attempt, and need not stop the app from opening.
    const load = () => inTurn(read).then(tick, () => {});
    const stopFollowing = windows?.subscribe(NAME, load);

    return {
        load,
        waitMs,
        attempt: (findOpened, passcodeCount) =>
            inTurn(() => attempt(findOpened, passcodeCount)).finally(tick),
        reset: () => inTurn(() => write({ ...CLEAR, attempt: stored.attempt + 1 })).then(tick),
        close() {
            stopFollowing?.();
            return inTurn(() => {}).then(() => clearTimeout(timer));
        },
    };
}
