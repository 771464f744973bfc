import { findOpened } from '../vault/locks/passcode.js';
import { Refusal } from '../vault/refusal.js';
import { NO_APP_LOCK } from './keyring.js';

const LOCK_ALL = 'session/lock';

export function createAppLock({ parts, state, keyring, passcodes, opener, duringPrompt }) {
    const { biometrics, windows } = parts;

    async function admit() {
        opener.setAdmitted(true);
        await opener.settle();
        state.set({ isLockedByHand: false });
    }

    async function lockThisWindow({ isLockedByHand = false } = {}) {
        const { phase, vault } = state.getState();
        opener.setAdmitted(false);
        if (phase === 'open' && keyring.get().wraps) state.set({ phase: 'locked', isLockedByHand });
        await vault?.relock();
    }

    // While the vault can't be read, a right code is one that unwraps the lock key.
    async function checkAgainstWraps(code, { wraps, hasSynced }) {
        const find = () => findOpened(parts, code, wraps, keyring.tryLockKey);
        const result = await passcodes.lockout.attempt(find, new Set(wraps.map(({ id }) => id)).size);
        return result.wrong && hasSynced ? { ...result, mayNeedOldPasscode: true } : result;
    }

    async function findBiometrics() {
        state.set({ hasBiometrics: await biometrics.isAvailable().catch(() => false) });
    }

    const subscriptions = [
        windows?.subscribe(LOCK_ALL, () => lockThisWindow({ isLockedByHand: true })),
        biometrics.subscribe?.(findBiometrics),
        parts.lifecycle.subscribe(() => parts.lifecycle.state() === 'active' && findBiometrics()),
    ];

    const api = {
        async turnOn() {
            if (passcodes.list().length === 0) throw new Refusal('no_passcode', 'Set a passcode first');
            await keyring.update(
                async (ring) => !ring.wraps && { wraps: await keyring.wrapUnder(passcodes.list()) },
            );
            opener.setAdmitted(true);
            await state.getState().vault.security.setAppLockForNewDevices(true);
        },
        async turnOff() {
            await keyring.update((ring) => {
                if (!ring.keys || state.getState().phase !== 'open')
                    throw new Refusal('locked', 'Unlock the app first');
                return NO_APP_LOCK;
            });
            await state.getState().vault.security.setAppLockForNewDevices(false);
        },
        canUseBiometrics: () => state.getState().hasBiometrics,
        // Gives whether biometrics are on afterwards: the user may cancel the system's prompt.
        async setBiometric(on) {
            if (on && !keyring.get().wraps) throw new Refusal('no_app_lock', 'Turn on app lock first');
            const enrolled = on && (await duringPrompt(() => biometrics.enroll()));
            const ring = await keyring.update(async ({ wraps, keys }) => {
                if (!enrolled || !wraps || !keys) return { biometric: null };
                return {
                    biometric: {
                        handle: enrolled.handle,
                        wrapped: await keyring.wrapLockKey(enrolled.secret),
                    },
                };
            });
            return Boolean(ring.biometric);
        },
        async unlock(code) {
            const ring = keyring.get();
            const canReadVault = ring.keys && passcodes.list().length > 0;
            const result = await (canReadVault ? passcodes.api.check(code) : checkAgainstWraps(code, ring));
            if (result.proof) await admit();
            return result;
        },
        // False means "use the pad". Changed biometrics also turn the setting off.
        async unlockWithBiometrics() {
            const { biometric } = keyring.get();
            if (!biometric || !state.getState().hasBiometrics) return false;
            const { secret, hasChanged } = await duringPrompt(() => biometrics.reveal(biometric.handle));
            if (secret && (await keyring.tryLockKey(secret, biometric))) {
                await admit();
                return true;
            }
            if (secret || hasChanged) await keyring.update(() => ({ biometric: null }));
            return false;
        },
        lockNow() {
            windows?.announce(LOCK_ALL);
            return lockThisWindow({ isLockedByHand: true });
        },
    };

    const close = () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    return { api, lockThisWindow, findBiometrics, close };
}
