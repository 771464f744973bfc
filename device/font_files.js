import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

// The whole fonts, by family. The web build cuts its own subsets instead: see scripts/web/fonts.js.
export const FONT_FILES = {
    Inter: Inter_400Regular,
    InterBold: Inter_700Bold,
    JetBrainsMonoBold: JetBrainsMono_700Bold,
    MaterialDesignIcons: icons,
};
