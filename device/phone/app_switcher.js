import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// iOS may take its picture before the app's own cover is drawn.
const createIosSwitcher = () => ({
    setHidden: (isHidden) =>
        isHidden
            ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
            : ScreenCapture.disableAppSwitcherProtectionAsync(),
});

// Android's flag belongs to a window, which is absent when a widget wakes the app and can be made anew.
// So it is set again on every return, under a new tag, since the library ignores one that it has seen.
function createAndroidSwitcher({ lifecycle }) {
    let isHidden = false;
    let turn = 0;

    function apply() {
        turn += 1;
        const calls = [
            isHidden && ScreenCapture.preventScreenCaptureAsync(String(turn)),
            ScreenCapture.allowScreenCaptureAsync(String(turn - 1)),
        ];
        return Promise.allSettled(calls);
    }

    lifecycle.subscribe((state) => state === 'active' && apply());
    return {
        setHidden(hidden) {
            isHidden = hidden;
            return apply();
        },
    };
}

export const createAppSwitcher = Platform.OS === 'ios' ? createIosSwitcher : createAndroidSwitcher;
