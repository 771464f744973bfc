import { StyleSheet, View } from 'react-native';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useStyles } from '../../theme/use_styles.js';

// A row of segments, one of them chosen. `options` maps each value to its words. A `fixed` one can't change.
export default function Choice({ label, options, value, fixed, onChange }) {
    const styles = useStyles(makeStyles);
    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
            {Object.entries(options).map(([option, words]) => {
                const chosen = option === value;
                return (
                    <Touchable
                        key={option}
                        filled
                        role="radio"
                        aria-checked={chosen}
                        disabled={fixed && !chosen}
                        onPress={() => onChange(option)}
                        style={[styles.segment, chosen && styles.chosen]}
                    >
                        <Text
                            bold={chosen}
                            tone={chosen ? 'onAccent' : 'text'}
                            maxFontSizeMultiplier={1.4}
                            style={styles.words}
                        >
                            {words}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        row: { flexDirection: 'row', gap: 4 },
        segment: {
            flex: 1,
            minHeight: 44,
            borderRadius: 8,
            justifyContent: 'center',
            backgroundColor: theme.colors.selected,
        },
        chosen: { backgroundColor: theme.colors.accent },
        words: { textAlign: 'center' },
    });
