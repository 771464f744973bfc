import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FILES } from '../font_files.js';

SplashScreen.preventAutoHideAsync();

// Keeps the splash screen up until the fonts are in. If one fails, the app opens in the system's font.
export default function FontGate({ children }) {
    const [isLoaded, error] = useFonts(FONT_FILES);
    const isSettled = isLoaded || error !== null;

    useEffect(() => {
        if (isSettled) SplashScreen.hide();
    }, [isSettled]);

    return isSettled ? children : null;
}
