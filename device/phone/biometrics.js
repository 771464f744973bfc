import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const HANDLE = 'biometric-secret';
const GUARDED = {
    keychainService: 'biometrics',
    requireAuthentication: true,
    authenticationPrompt: 'Unlock Foldaway',
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// The prompt comes from reading a guarded secret. Unlike a plain yes or no, that never accepts the phone's
// own PIN, and the system destroys the secret when a face or fingerprint is added.
export const createBiometrics = ({ crypto, codec }) => ({
    async isAvailable() {
        const level = await LocalAuthentication.getEnrolledLevelAsync();
        return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
    },
    async enroll() {
        const secret = codec.toBase64(crypto.getRandomValues(new Uint8Array(32)));
        await SecureStore.deleteItemAsync(HANDLE, GUARDED);
        // Android prompts for this write too, and rejects it when the user cancels.
        return SecureStore.setItemAsync(HANDLE, secret, GUARDED).then(
            () => ({ handle: HANDLE, secret }),
            () => null,
        );
    },
    reveal: (handle) =>
        SecureStore.getItemAsync(handle, GUARDED).then(
            (secret) => ({ secret, hasChanged: secret === null }),
            () => ({ secret: null }),
        ),
});
