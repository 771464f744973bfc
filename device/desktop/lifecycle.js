import { createListeners } from '../../vault/listeners.js';

const UNFOCUSED_MS = 30_000;
const IDLE_MS = 5 * 60_000;
const CHECK_MS = 1000;
const INPUTS = ['keydown', 'input', 'pointerdown', 'pointermove', 'wheel'];

// A window is `inactive` once it loses focus, and in the `background` when it is hidden, has been
// unfocused for 30 s or has been idle for five minutes.
export function createLifecycle() {
    const { subscribe, notify } = createListeners();
    let usedAt = Date.now();
    let blurredAt = document.hasFocus() ? Infinity : usedAt;
    let state;

    // Listeners also learn how long ago the state began: a computer that slept notices late.
    function check() {
        const overdueMs = Date.now() - Math.min(usedAt + IDLE_MS, blurredAt + UNFOCUSED_MS);
        const inFront = blurredAt === Infinity ? 'active' : 'inactive';
        const next = document.hidden || overdueMs >= 0 ? 'background' : inFront;
        if (next === state) return;
        state = next;
        notify({ lateMs: Math.max(overdueMs, 0) });
    }

    const after = (change) => () => {
        check();
        change();
        check();
    };
    const noteUse = () => (usedAt = Date.now());
    const focus = () => {
        blurredAt = Infinity;
        noteUse();
    };
    const blur = () => (blurredAt = Math.min(blurredAt, Date.now()));

    INPUTS.forEach((type) => window.addEventListener(type, after(noteUse), { capture: true, passive: true }));
    document.addEventListener('visibilitychange', after(noteUse));
    window.addEventListener('focus', after(focus));
    window.addEventListener('blur', after(blur));
    setInterval(check, CHECK_MS);
    check();

    return {
        state: () => state,
        subscribe: (listener) => subscribe((timing) => listener(state, timing)),
        guardUnload,
    };
}

// A save begun at unload rarely finishes, so the browser also asks before it leaves.
function guardUnload(hasUnsaved, save) {
    function guard(event) {
        if (!hasUnsaved()) return;
        save();
        event.preventDefault();
    }
    window.addEventListener('beforeunload', guard);
    return () => window.removeEventListener('beforeunload', guard);
}
