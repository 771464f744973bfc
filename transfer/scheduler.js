import { Refusal } from '../vault/refusal.js';

const TIME_SLICE_MS = 12;

// Browsers throttle a hidden tab's timers to one per second, but not its posted tasks.
const yieldToEventLoop = () =>
    globalThis.scheduler?.postTask(() => {}) ?? new Promise((resolve) => setTimeout(resolve));

// Long-running work awaits `checkpoint()` between short steps. It yields to the event loop when the time slice
// has elapsed, and throws if the abort `signal` has fired.
export function createScheduler(signal) {
    let sliceStart = performance.now();
    return {
        async checkpoint() {
            if (performance.now() - sliceStart > TIME_SLICE_MS) {
                await yieldToEventLoop();
                sliceStart = performance.now();
            }
            if (signal?.aborted) throw new Refusal('cancelled', 'Cancelled');
        },
        // Files opened for a preview are read again by later operations, each with its own abort signal.
        setSignal(nextSignal) {
            signal = nextSignal;
        },
    };
}

export const isCancellation = (error) => error?.code === 'cancelled';
