import { followVault } from '../session/follow_vault.js';

const THROTTLE_MS = 250;

// Recomputes `getValue(vault)` after the vault, the phase or a setting changes, and calls `publish` with each
// distinct result. `vault` is null after an erase. Returns a function that triggers the same.
export function publishOnChange({ session, lifecycle, getValue, publish }) {
    let timer = null;
    let publishedJson = null;

    async function publishIfChanged() {
        clearTimeout(timer);
        timer = null;
        const { phase, vault } = session.getState();
        const isVaultPending = !vault && (phase === 'opening' || phase === 'locked');
        if (isVaultPending) return;

        const value = await getValue(vault);
        const json = JSON.stringify(value);
        if (json === publishedJson) return;
        publishedJson = json;
        try {
            await publish(value);
        } catch {
            // Retry at the next change or lifecycle event.
            publishedJson = null;
        }
    }

    // A background app can be suspended before a timer fires, so it publishes without throttling.
    function schedulePublish() {
        if (lifecycle.state() === 'background') queueMicrotask(publishIfChanged);
        else timer ??= setTimeout(publishIfChanged, THROTTLE_MS);
    }

    followVault(session, schedulePublish);
    session.subscribe(schedulePublish);
    session.settings.subscribe(schedulePublish);
    lifecycle.subscribe(schedulePublish);
    return schedulePublish;
}
