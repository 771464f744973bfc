import { StyleSheet, Text as NativeText } from 'react-native';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';

// `pieces` is [{text, match}]; the ones that match are highlighted.
export default function MarkedText({ pieces, ...rest }) {
    const styles = useStyles(makeStyles);
    return (
        <Text {...rest}>
            {pieces.map(({ text, match }, index) =>
                match ? (
                    <NativeText key={index} style={styles.match}>
                        {text}
                    </NativeText>
                ) : (
                    text
                ),
            )}
        </Text>
    );
}

const makeStyles = ({ colors, dark }) =>
    StyleSheet.create({
        match: { borderRadius: 3, color: colors.text, backgroundColor: colors.accent + (dark ? '4D' : '33') },
    });
