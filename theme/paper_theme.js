import { configureFonts, DefaultTheme } from 'react-native-paper';

// Every one of Paper's roles is given, so that none of its stock purple can show.
export function paperTheme({ dark, colors, fonts }) {
    const { page, card, selected, text, quiet, danger, accent, accentSoft, onAccent, scrim } = colors;
    const role = (name, onName, color, container) => ({
        [name]: color,
        [onName]: onAccent,
        [`${name}Container`]: container,
        [`${onName}Container`]: text,
    });
    return {
        // Importing MD3DarkTheme or MD3LightTheme would bundle all of Paper.
        ...DefaultTheme,
        dark,
        fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
        colors: {
            ...role('primary', 'onPrimary', accent, accentSoft),
            ...role('secondary', 'onSecondary', accent, selected),
            ...role('tertiary', 'onTertiary', accent, selected),
            ...role('error', 'onError', danger, card),
            background: page,
            onBackground: text,
            surface: card,
            onSurface: text,
            surfaceVariant: selected,
            onSurfaceVariant: quiet,
            surfaceDisabled: selected,
            onSurfaceDisabled: quiet,
            inverseSurface: selected,
            inverseOnSurface: text,
            inversePrimary: accent,
            outline: quiet,
            outlineVariant: colors.edge,
            shadow: 'transparent',
            scrim,
            backdrop: scrim,
            elevation: {
                level0: 'transparent',
                level1: card,
                level2: card,
                level3: card,
                level4: card,
                level5: card,
            },
        },
    };
}
