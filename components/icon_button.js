import { StyleSheet } from 'react-native';
import { inBrowser } from './browser.js';
import Icon from './icon.js';
import Touchable from './touchable.js';

// react-native-web does not forward the `title` attribute.
function showTooltip({ currentTarget }) {
    currentTarget.title = currentTarget.ariaLabel ?? '';
}

export default function IconButton({ icon, size, tone, color, style, ...rest }) {
    return (
        <Touchable
            onPointerEnter={inBrowser ? showTooltip : undefined}
            style={[styles.button, style]}
            {...rest}
        >
            <Icon name={icon} size={size} tone={tone} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
});
