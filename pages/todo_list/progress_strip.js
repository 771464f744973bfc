import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useVaultValue } from '../../components/app_context.js';
import Icon from '../../components/icon.js';
import Switch from '../../components/switch.js';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';
import { useHideDone } from './use_hide_done.js';

const GROW = { transitionProperty: 'width', transitionDuration: 200 };

export default function ProgressStrip({ listId }) {
    const styles = useStyles(makeStyles);
    const [isHidden, setHidden] = useHideDone(listId);
    const { count, doneCount } = useVaultValue((vault) => vault.entry(listId) ?? {});
    if (!count) return null;
    return (
        <View style={styles.strip}>
            <Icon name={doneCount === count ? 'check-circle' : 'progress-check'} size={20} tone="accent" />
            <Text kind="title" aria-live="polite" style={styles.count}>
                {`${doneCount} of ${count} done`}
            </Text>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => setHidden(!isHidden)}
                style={styles.toggle}
            >
                <Text kind="small" aria-hidden>
                    Hide done
                </Text>
                <Switch label="Hide done" value={isHidden} onValueChange={setHidden} />
            </Pressable>
            <View style={styles.track}>
                <Animated.View style={[GROW, { width: `${(100 * doneCount) / count}%` }]}>
                    <View style={styles.bar} />
                </Animated.View>
            </View>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        strip: {
            minHeight: 56,
            marginBottom: 12,
            paddingHorizontal: 16,
            paddingVertical: 6,
            borderRadius: 12,
            overflow: 'hidden',
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            backgroundColor: theme.colors.accentSoft,
        },
        count: { flexGrow: 1, flexShrink: 1 },
        toggle: { flexDirection: 'row', alignItems: 'center', gap: 10 },
        track: { position: 'absolute', left: 0, right: 0, bottom: 0 },
        bar: { height: 3, backgroundColor: theme.colors.accent },
    });
