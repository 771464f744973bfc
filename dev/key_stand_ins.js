import { randomSecret } from '../session/key_wrap.js';
import { keySwitches } from './key_switches.js';

function createCloud(address) {
    async function call(path, options) {
        const response = await fetch(`${address}${path}`, options);
        if (!response.ok) throw new Error(`The stand-in cloud answered ${response.status}`);
        return response.json();
    }

    return {
        isSignedIn: async () => keySwitches.getState().cloud === 'signed_in',
        subscribe: keySwitches.subscribe,
        readAll: () => call(''),
        write: (name, body) => call(`/${name}`, { method: 'POST', body }),
    };
}

function createBiometrics(parts) {
    // Read now, because the entry point replaces `parts.biometrics` with the object returned here.
    const browserBiometrics = parts.biometrics;
    const getSensorMode = () => keySwitches.getState().biometrics;
    const standIn = {
        isAvailable: async () => getSensorMode() !== 'none',
        async enroll() {
            const secret = randomSecret(parts);
            return getSensorMode() === 'refuse' ? null : { handle: secret, secret };
        },
        reveal: async (handle) => ({
            secret: getSensorMode() === 'accept' ? handle : null,
            hasChanged: getSensorMode() === 'changed',
        }),
    };
    const getImplementation = () => (getSensorMode() === 'browser' ? browserBiometrics : standIn);

    return {
        isAvailable: () => getImplementation().isAvailable(),
        enroll: () => getImplementation().enroll(),
        reveal: (handle) => getImplementation().reveal(handle),
        subscribe: keySwitches.subscribe,
    };
}

export function createKeyStandIns(parts, { cloudAddress }) {
    const { account, cloud } = keySwitches.getState();
    // In the workbench's frame the app plays a phone, whose watch and voice shortcuts work behind the lock.
    const playsPhone = window.parent !== window;
    return {
        keychain: { ...parts.keychain, isGuarded: playsPhone },
        cloud: cloud !== 'none' ? createCloud(`${cloudAddress}/cloud/${encodeURIComponent(account)}`) : null,
        biometrics: createBiometrics(parts),
    };
}
