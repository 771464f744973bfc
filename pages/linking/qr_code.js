import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

// Black on white in either theme, with the standard's margin, since not every scanner reads anything else.
export default function QrCode({ text, label }) {
    const { data, size } = encode(text, { ecc: 'M', border: 4 });
    const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
    return (
        <View accessible role="img" aria-label={label} style={styles.fill}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
                <Rect width={size} height={size} rx={2} fill="white" />
                <Path d={squares.join('')} fill="black" />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
