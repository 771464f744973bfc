import { StyleSheet } from 'react-native';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useTheme } from '../../theme/use_theme.js';

// `fill` and `tone` name theme colors. A key with no icon shows its label.
export default function PadKey({ label, icon, fill, tone, size, ...rest }) {
    const { colors } = useTheme();
    const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[fill] };
    return (
        <Touchable label={label} filled={Boolean(fill)} style={[styles.key, circle]} {...rest}>
            {icon ? (
                <Icon name={icon} size={28} tone={tone} />
            ) : (
                <Text allowFontScaling={false} style={{ fontSize: 14 + size / 5, lineHeight: size }}>
                    {label}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({ key: { alignItems: 'center', justifyContent: 'center' } });
