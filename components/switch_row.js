import { Pressable } from 'react-native';
import SettingRow from './setting_row.js';
import Switch from './switch.js';

// A press anywhere on the row toggles `value`. Only the Switch takes keyboard and screen reader focus.
export default function SwitchRow({ label, detail, value, onValueChange, disabled }) {
    return (
        <Pressable accessible={false} tabIndex={-1} disabled={disabled} onPress={() => onValueChange(!value)}>
            <SettingRow label={label} detail={detail}>
                <Switch label={label} value={value} disabled={disabled} onValueChange={onValueChange} />
            </SettingRow>
        </Pressable>
    );
}
