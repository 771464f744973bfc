import { StyleSheet } from 'react-native';
import { showLabelTooltip } from './browser.js';
import Icon from './icon.js';
import Touchable from './touchable.js';

export default function IconButton({ icon, size, tone, color, style, ...rest }) {
    return (
        <Touchable onPointerEnter={showLabelTooltip} style={[styles.button, style]} {...rest}>
            <Icon name={icon} size={size} tone={tone} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
});
