import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../theme/use_theme.js';

// Screen readers skip an icon unless it has a label.
function Icon({ name, size = 24, tone = 'quiet', color, label, style }) {
    const { colors } = useTheme();
    const access = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={color ?? colors[tone]}
            style={style}
            {...access}
        />
    );
}

export default memo(Icon);
