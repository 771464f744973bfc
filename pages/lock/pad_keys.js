import { StyleSheet, useWindowDimensions, View } from 'react-native';
import PadKey from './pad_key.js';

const ROWS = ['123', '456', '789'];
const ON_PAGE = { fill: 'card', largest: 76 };
const IN_DIALOG = { fill: 'selected', largest: 68 };
const SMALLEST = 44;
const HEIGHT_OF_THE_REST = 320;
const ROW_GAP = 0.2;
const COLUMN_GAP = 0.32;

export default function PadKeys({ inDialog, disabled, onDigit, onErase, onSubmit }) {
    const { fill, largest } = inDialog ? IN_DIALOG : ON_PAGE;
    const room = useWindowDimensions().height - HEIGHT_OF_THE_REST;
    const size = Math.max(SMALLEST, Math.min(largest, Math.floor(room / (4 + 3 * ROW_GAP))));
    const row = [styles.row, { gap: size * COLUMN_GAP }];
    const shared = { size, disabled };
    const digitKey = (digit) => (
        <PadKey key={digit} label={digit} fill={fill} onPress={() => onDigit(digit)} {...shared} />
    );
    return (
        <View style={{ gap: size * ROW_GAP }}>
            {ROWS.map((digits) => (
                <View key={digits} style={row}>
                    {Array.from(digits, digitKey)}
                </View>
            ))}
            <View style={row}>
                <PadKey label="Backspace" icon="backspace-outline" onPress={onErase} {...shared} />
                {digitKey('0')}
                <PadKey
                    label="Continue"
                    icon="arrow-right"
                    fill="accent"
                    tone="onAccent"
                    onPress={onSubmit}
                    {...shared}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
