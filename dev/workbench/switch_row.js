import SettingRow from '../../components/setting_row.js';
import Switch from '../../components/switch.js';

export default function SwitchRow({ label, detail, value, onChange, disabled }) {
    return (
        <SettingRow label={label} detail={detail}>
            <Switch label={label} value={value} onValueChange={onChange} disabled={disabled} />
        </SettingRow>
    );
}
