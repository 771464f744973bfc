import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme/use_theme.js';

// `kind` names one of the theme's text styles, and `tone` one of its colors.
export default function Text({ kind = 'label', tone, bold, style, ...rest }) {
    const { text, colors, fonts } = useTheme();
    return (
        <NativeText
            style={[text[kind], tone && { color: colors[tone] }, bold && { fontFamily: fonts.bold }, style]}
            {...rest}
        />
    );
}
