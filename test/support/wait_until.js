import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

// Polls `predicate` with setImmediate, so it works while setTimeout is mocked.
export async function waitUntil(predicate) {
    const deadline = performance.now() + TIMEOUT_MS;
    while (!(await predicate())) {
        if (performance.now() > deadline) throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${predicate}`);
        await setImmediate();
    }
}
