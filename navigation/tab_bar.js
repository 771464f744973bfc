import { StyleSheet, View } from 'react-native';
import Icon from '../components/icon.js';
import Text from '../components/text.js';
import Touchable from '../components/touchable.js';
import { useGo, usePlace } from '../components/use_go.js';
import { useLayout } from '../components/use_layout.js';
import { useStyles } from '../theme/use_styles.js';
import { TABS } from './go.js';
import { useKeyboardVisible } from './use_keyboard_visible.js';

const ICONS = {
    Library: 'folder-outline',
    Favorites: 'star-outline',
    Search: 'magnify',
    Settings: 'cog-outline',
};

// Along the bottom of a phone, unless a page or the keyboard is open, and down the side of a tablet.
export default function TabBar() {
    const styles = useStyles(makeStyles);
    const go = useGo();
    const { tab, open } = usePlace();
    const rail = useLayout().panes > 1;
    const isKeyboardVisible = useKeyboardVisible();
    if (!rail && (open.length > 0 || isKeyboardVisible)) return null;
    return (
        <View role="tablist" style={rail ? styles.rail : styles.bar}>
            {TABS.map((name) => {
                const active = name === tab;
                return (
                    <Touchable
                        key={name}
                        filled
                        role="tab"
                        label={name}
                        aria-selected={active}
                        onPress={() => (active && name === 'Library' ? go.folder(null) : go.tab(name))}
                        style={[styles.tab, !rail && styles.shared]}
                    >
                        {({ hovered }) => (
                            <>
                                <View
                                    style={[styles.pill, hovered && styles.hovered, active && styles.active]}
                                >
                                    <Icon name={ICONS[name]} tone={active ? 'accent' : 'quiet'} />
                                </View>
                                <Text
                                    kind="detail"
                                    bold={active}
                                    tone={active ? 'text' : 'quiet'}
                                    maxFontSizeMultiplier={1.3}
                                    style={styles.label}
                                >
                                    {name}
                                </Text>
                            </>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        bar: { flexDirection: 'row', paddingVertical: 4 },
        rail: { width: 80, paddingTop: 22, gap: 12, borderEndWidth: 1, borderColor: theme.colors.card },
        tab: { paddingVertical: 2, borderRadius: 12, alignItems: 'center', gap: 2, outlineOffset: -1 },
        shared: { flex: 1 },
        pill: { width: 56, height: 40, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
        hovered: { backgroundColor: theme.colors.card },
        active: { backgroundColor: theme.colors.selected },
        label: { fontSize: 12 },
    });
