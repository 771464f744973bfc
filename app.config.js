const ID = 'app.foldaway';
const PAGE = { light: '#FAFAFA', dark: '#0A0A0A' };

const cameraPermission = 'Foldaway uses the camera to scan the code that links your devices.';
const microphonePermission = 'Foldaway uses the microphone when you dictate a note or a to-do.';
const faceIDPermission = 'Foldaway uses Face ID to unlock your notes.';

export default {
    name: 'Foldaway',
    slug: 'foldaway',
    version: '1.0.0',
    scheme: 'foldaway',
    platforms: ['ios', 'android', 'web'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: ID, appleTeamId: process.env.APPLE_TEAM_ID, supportsTablet: true },
    android: {
        package: ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive_icon.png',
            monochromeImage: './assets/monochrome_icon.png',
            backgroundColor: PAGE.dark,
        },
        // Libraries and Expo's template declare these for features that Foldaway doesn't use.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_IMAGES',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.VIBRATE',
        ],
    },
    web: { output: 'single' },
    plugins: [
        ['expo-camera', { cameraPermission, microphonePermission }],
        [
            'expo-image-picker',
            {
                photosPermission: 'Foldaway opens your photos so that you can attach one to a note.',
                cameraPermission,
                microphonePermission,
            },
        ],
        ['expo-local-authentication', { faceIDPermission }],
        ['expo-secure-store', { faceIDPermission }],
        [
            'expo-speech-recognition',
            {
                microphonePermission,
                speechRecognitionPermission: 'Foldaway turns your speech into text on this device.',
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/splash_light.png',
                imageWidth: 160,
                backgroundColor: PAGE.light,
                dark: { image: './assets/splash_dark.png', backgroundColor: PAGE.dark },
            },
        ],
        'react-native-quick-crypto',
        './extensions/plugin.cjs',
    ],
};
