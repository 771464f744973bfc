import { useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { makeTheme, WEB_FONTS } from './make_theme.js';
import { paperTheme } from './paper_theme.js';
import { ThemeContext } from './use_theme.js';

const isWeb = Platform.OS === 'web';

export default function Themed({ themeColor, appearance = 'system', children }) {
    const system = useColorScheme();
    const dark = (appearance === 'system' ? system : appearance) === 'dark';
    const theme = useMemo(
        () => makeTheme(themeColor, dark, isWeb ? WEB_FONTS : undefined),
        [themeColor, dark],
    );
    const paper = useMemo(() => paperTheme(theme), [theme]);

    // Applies the appearance to native UI too: the keyboard, pickers and the share sheet.
    useEffect(() => {
        if (!isWeb) Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [appearance]);

    return (
        <ThemeContext value={theme}>
            <PaperThemeProvider theme={paper}>{children}</PaperThemeProvider>
        </ThemeContext>
    );
}
