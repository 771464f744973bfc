import { createTurns } from '../vault/turns.js';
import { runMove } from './move.js';

const RETRY_MS = 10_000;
const PASSING_FAILURES = ['offline', 'timeout', 'busy'];

// Runs the keyring's move until it ends or is cancelled. One window does the work; the others wait their
// turn, and so take over if that window is closed.
export function createMover({ parts, state, keyring, onEnd }) {
    const acrossWindows = createTurns(parts.windows, 'session/move');
    let running = null;
    let timer;

    async function attempt(run) {
        const { signal } = run.controller;
        const show = (move) => signal.aborted || state.set({ move: { ...state.getState().move, ...move } });
        const report = (step, progress) => show({ step, progress });

        async function work() {
            const ring = await keyring.load();
            if (ring?.move && ring.keys) await runMove({ parts, keyring, ring, signal, report });
        }

        try {
            show({ error: null });
            await acrossWindows(() => signal.aborted || (run.work = work()));
            onEnd();
        } catch (error) {
            show({ error });
            if (signal.aborted || !PASSING_FAILURES.includes(error.kind)) return;
            timer = setTimeout(start, Math.max(RETRY_MS, error.retryAfterMs ?? 0));
        } finally {
            if (running === run) running = null;
        }
    }

    function start() {
        clearTimeout(timer);
        if (running) return;
        running = { controller: new AbortController() };
        attempt(running);
    }

    async function stop() {
        const run = running;
        running = null;
        clearTimeout(timer);
        run?.controller.abort();
        await run?.work?.catch(() => {});
    }

    return { start, stop };
}
