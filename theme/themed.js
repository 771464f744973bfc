import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { makeTheme } from './make_theme.js';
import { paperTheme } from './paper_theme.js';
import { ThemeContext } from './use_theme.js';

export default function Themed({ themeColor, appearance = 'system', children }) {
    const system = useColorScheme();
    const dark = (appearance === 'system' ? system : appearance) === 'dark';
    const theme = useMemo(() => makeTheme(themeColor, dark), [themeColor, dark]);
    const paper = useMemo(() => paperTheme(theme), [theme]);
    return (
        <ThemeContext value={theme}>
            <PaperThemeProvider theme={paper}>{children}</PaperThemeProvider>
        </ThemeContext>
    );
}
