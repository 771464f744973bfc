import { Animated, StyleSheet, View } from 'react-native';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';
import { makeRowStyles, tickIcon } from './row_styles.js';

export default function LiftedCard({ item: { text, done }, box, top }) {
    const row = useStyles(makeRowStyles);
    const styles = useStyles(makeStyles);
    return (
        <Animated.View
            aria-hidden
            style={[row.card, styles.lifted, box, { transform: [{ translateY: top }] }]}
        >
            <View style={row.control}>
                <Icon name={tickIcon(done)} tone={done ? 'accent' : 'quiet'} />
            </View>
            <Text style={[row.middle, row.text, done && row.done]}>{text}</Text>
            <View style={row.control}>
                <Icon name="drag-horizontal-variant" tone="accent" />
            </View>
        </Animated.View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        lifted: {
            position: 'absolute',
            top: 0,
            pointerEvents: 'none',
            backgroundColor: theme.colors.selected,
            boxShadow: `0 8px 24px -6px ${theme.colors.scrim}`,
        },
    });
