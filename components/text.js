import { Text as NativeText, StyleSheet } from 'react-native';
import { useStyles } from '../theme/use_styles.js';

// `kind` names one of the theme's text styles, and `tone` one of its colors.
export default function Text({ kind = 'label', tone, bold, style, ...rest }) {
    const styles = useStyles(makeStyles);
    const toneStyles = useStyles(makeToneStyles);
    return <NativeText style={[styles[kind], toneStyles[tone], bold && styles.bold, style]} {...rest} />;
}

const makeStyles = ({ text, fonts }) =>
    StyleSheet.create({ ...text, bold: { fontFamily: fonts.bold, fontWeight: fonts.boldWeight } });

const makeToneStyles = ({ colors }) =>
    StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])));
