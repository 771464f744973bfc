import { StyleSheet, View } from 'react-native';
import { useSession, useSettings } from '../../components/app_context.js';
import Card from '../../components/card.js';
import Icon from '../../components/icon.js';
import Touchable from '../../components/touchable.js';
import { THEME_COLORS } from '../../theme/palettes.js';
import { useTheme } from '../../theme/use_theme.js';
import Choice from './choice.js';

const APPEARANCES = { light: 'Light', dark: 'Dark', system: 'System' };

export default function AppearanceCard() {
    const { settings } = useSession();
    const { themeColor, appearance } = useSettings();
    const shade = useTheme().dark ? 'dark' : 'light';
    return (
        <Card title="Appearance" style={styles.card}>
            <View role="radiogroup" aria-label="Theme color" style={styles.swatches}>
                {Object.entries(THEME_COLORS).map(([name, color]) => (
                    <Touchable
                        key={name}
                        filled
                        role="radio"
                        label={color.label}
                        aria-checked={name === themeColor}
                        onPress={() => settings.set({ themeColor: name })}
                        style={styles.target}
                    >
                        <View style={[styles.swatch, { backgroundColor: color[shade] }]}>
                            {name === themeColor && <Icon name="check" tone="onAccent" />}
                        </View>
                    </Touchable>
                ))}
            </View>
            <Choice
                label="Appearance"
                options={APPEARANCES}
                value={appearance}
                onChange={(chosen) => settings.set({ appearance: chosen })}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 16, gap: 6 },
    swatches: {
        maxWidth: 400,
        marginHorizontal: -2,
        marginBottom: 4,
        flexDirection: 'row',
        justifyContent: 'space-between',
    },
    target: { width: 44, flexShrink: 1, padding: 2, borderRadius: 10, outlineOffset: 1 },
    swatch: { height: 40, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
});
