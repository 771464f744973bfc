import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../components/icon.js';
import KeyHint from '../../components/key_hint.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useStyles } from '../../theme/use_styles.js';

export default function PaletteRow({ choice: { label, icon, path, shortcut }, active, ...rest }) {
    const styles = useStyles(makeStyles);
    const ref = useRef(null);
    useEffect(() => {
        if (active) ref.current.scrollIntoView({ block: 'nearest' });
    }, [active]);

    return (
        <Touchable
            ref={ref}
            role="option"
            aria-selected={active}
            tabIndex={-1}
            style={[styles.row, active && styles.active]}
            {...rest}
        >
            <Icon name={icon} size={20} tone={active ? 'accent' : 'quiet'} />
            <Text numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {Boolean(path) && (
                <Text kind="detail" numberOfLines={1} style={styles.path}>
                    {path}
                </Text>
            )}
            {shortcut && <KeyHint name={shortcut} />}
        </Touchable>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        row: {
            minHeight: 44,
            paddingHorizontal: 14,
            borderRadius: 8,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 14,
        },
        active: { backgroundColor: theme.colors.selected },
        label: { flexShrink: 1, marginRight: 'auto' },
        path: { maxWidth: '40%' },
    });
