import { followVault } from './follow_vault.js';

const APP_LOCK_AFTER_MS = 30_000;
const PROMPT_GRACE_MS = 120_000;
// Android hands back a picker's result just before it calls the app active again.
const RETURN_FROM_PROMPT_MS = 2000;

// The monotonic clock stops while a device sleeps, and the date can be set back, so the longer one counts.
function startStopwatch(lateMs = 0) {
    const [date, ticks] = [Date.now(), performance.now()];
    return () => lateMs + Math.max(Math.abs(Date.now() - date), performance.now() - ticks);
}

// What happens as the user leaves and returns: saving, the cover, the end of unlocks, and the app lock.
export function createPresence({ parts, state, keyring, lockApp }) {
    const { lifecycle, appSwitcher } = parts;
    const prompts = new Set();
    const secrets = new Set();
    const vault = () => state.getState().vault;
    let absence = null;
    let relocks = 0;
    let wasPrivate = false;
    let timer;

    function updateCover() {
        const isPrivate = Boolean(keyring.get()?.wraps || vault()?.hasOpenLocks() || secrets.size > 0);
        // A desktop window that has only lost the focus is still being read, beside another.
        const isAway = appSwitcher ? lifecycle.state() !== 'active' : lifecycle.state() === 'background';
        state.set({ covered: isPrivate && (isAway || relocks > 0) && state.getState().phase === 'open' });
        if (isPrivate !== wasPrivate) appSwitcher?.setHidden(isPrivate);
        wasPrivate = isPrivate;
    }

    // Drafts are saved before their locks close, and the cover stays up until they have.
    async function endUnlocks() {
        [...secrets].forEach((hide) => hide());
        if (!vault()?.hasOpenLocks()) return;
        relocks += 1;
        try {
            await vault().relock();
        } finally {
            relocks -= 1;
            updateCover();
        }
    }

    // Timers don't run in a suspended app, so this is also called on the way back.
    function reviewAbsence() {
        clearTimeout(timer);
        if (!absence) return;
        const awayMs = absence.elapsed();
        const appLockMs = Math.max(absence.graceMs, APP_LOCK_AFTER_MS);
        if (awayMs >= absence.graceMs) endUnlocks();
        if (awayMs >= appLockMs) lockApp();
        else
            timer = setTimeout(
                reviewAbsence,
                (awayMs < absence.graceMs ? absence.graceMs : appLockMs) - awayMs,
            );
    }

    function followLifecycle(now, { lateMs }) {
        if (now !== 'active') vault()?.flushDrafts();
        if (now === 'background' && !absence) {
            const graceMs = Math.max(0, ...[...prompts].map((elapsed) => PROMPT_GRACE_MS - elapsed()));
            absence = { elapsed: startStopwatch(lateMs), graceMs };
        }
        reviewAbsence();
        if (now === 'active') {
            absence = null;
            clearTimeout(timer);
        }
        updateCover();
    }

    keyring.subscribe(updateCover);
    state.subscribe(updateCover);
    followVault(state, updateCover);
    const subscriptions = [
        lifecycle.subscribe(followLifecycle),
        lifecycle.guardUnload(
            () => Boolean(vault()?.hasUnsaved()),
            () => vault()?.flushDrafts(),
        ),
    ];

    return {
        async duringPrompt(work) {
            const elapsed = startStopwatch();
            prompts.add(elapsed);
            try {
                return await work();
            } finally {
                prompts.delete(elapsed);
                if (absence && prompts.size === 0) {
                    absence.graceMs = Math.min(absence.graceMs, absence.elapsed() + RETURN_FROM_PROMPT_MS);
                    reviewAbsence();
                }
            }
        },
        // For a screen that shows the key: it is covered like an open lock, and `hide` is called when those end.
        showingSecret(hide) {
            secrets.add(hide);
            updateCover();
            return () => {
                secrets.delete(hide);
                updateCover();
            };
        },
        close() {
            clearTimeout(timer);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        },
    };
}
