import { createBiometrics } from './biometrics.js';
import { createKeychain } from './keychain.js';

export const createKeyParts = (base) => ({
    keychain: createKeychain(base),
    biometrics: createBiometrics(base),
    cloud: null,
    appSwitcher: null,
    scanner: null,
});
