import { Camera } from 'expo-camera';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createAppSwitcher } from './app_switcher.js';
import { createBiometrics } from './biometrics.js';
import { createICloud } from './icloud.js';
import Viewfinder from './viewfinder.js';

// The watch and the voice shortcuts wake the app while the phone is locked.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const createKeyParts = (base) => ({
    keychain: {
        isGuarded: true,
        get: (name) => SecureStore.getItemAsync(name, ACCESS),
        set: (name, text) => SecureStore.setItemAsync(name, text, ACCESS),
    },
    biometrics: createBiometrics(base),
    cloud: Platform.OS === 'ios' ? createICloud() : null,
    appSwitcher: createAppSwitcher(base),
    scanner: {
        requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
        Viewfinder,
    },
});
