import { StyleSheet } from 'react-native';
import Icon from '../../../components/icon.js';
import Text from '../../../components/text.js';
import Touchable from '../../../components/touchable.js';
import { useStyles } from '../../../theme/use_styles.js';

export default function WatchRow({ icon, text, tone = 'text', ...rest }) {
    const styles = useStyles(makeStyles);
    return (
        <Touchable label={text} style={styles.row} {...rest}>
            <Icon name={icon} size={18} tone={tone === 'quiet' ? 'quiet' : 'accent'} />
            <Text tone={tone} numberOfLines={2} style={styles.text}>
                {text}
            </Text>
        </Touchable>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        text: { flex: 1 },
        row: {
            minHeight: 40,
            padding: 8,
            gap: 8,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'center',
            backgroundColor: theme.colors.card,
        },
    });
