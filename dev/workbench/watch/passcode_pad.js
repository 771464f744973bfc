import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icon.js';
import IconButton from '../../../components/icon_button.js';
import Text from '../../../components/text.js';
import Touchable from '../../../components/touchable.js';
import { useStyles } from '../../../theme/use_styles.js';

const ERROR_MESSAGES = {
    ok: '',
    rejected: 'Wrong passcode',
    lockout: 'Wrong passcode',
    unreachable: 'Bring your iPhone closer',
};

export default function PasscodePad({ model, onCancel }) {
    const styles = useStyles(makeStyles);
    const [code, setCode] = useState('');
    const [errorMessage, setErrorMessage] = useState('');
    const [lockoutSeconds, setLockoutSeconds] = useState(0);
    const [isChecking, setChecking] = useState(false);

    useEffect(() => {
        if (lockoutSeconds === 0) return undefined;
        const timer = setTimeout(() => setLockoutSeconds(lockoutSeconds - 1), 1000);
        return () => clearTimeout(timer);
    }, [lockoutSeconds]);

    async function submitCode() {
        setChecking(true);
        const { status, retryAfterSeconds = 0 } = await model.submitPasscode(code);
        setCode('');
        setChecking(false);
        setLockoutSeconds(retryAfterSeconds);
        setErrorMessage(ERROR_MESSAGES[status] ?? 'Open Foldaway on your iPhone');
    }

    const renderKey = (label, content, onPress, disabled) => (
        <Touchable
            key={label}
            label={label}
            disabled={disabled || isChecking || lockoutSeconds > 0}
            onPress={onPress}
            style={styles.key}
        >
            {content}
        </Touchable>
    );
    const renderDigitKey = (value) =>
        renderKey(value, <Text>{value}</Text>, () => setCode((code + value).slice(0, 8)));
    const heading =
        lockoutSeconds > 0 ? `Try again in ${lockoutSeconds} s` : '●'.repeat(code.length) || errorMessage;
    return (
        <View style={styles.pad}>
            <View style={styles.top}>
                <IconButton icon="close" label="Cancel" onPress={onCancel} />
                <Text kind="detail" role="status" tone={errorMessage && !code ? 'danger' : 'text'}>
                    {heading || 'Enter your passcode'}
                </Text>
            </View>
            {[...'123456789'].map(renderDigitKey)}
            {renderKey('Delete', <Icon name="backspace-outline" size={20} />, () =>
                setCode(code.slice(0, -1)),
            )}
            {renderDigitKey('0')}
            {renderKey(
                'Continue',
                <Icon name="arrow-right" size={20} tone="accent" />,
                submitCode,
                code.length < 4,
            )}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        pad: { padding: 12, gap: 4, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
        top: { width: '100%', flexDirection: 'row', alignItems: 'center' },
        key: {
            width: 60,
            height: 44,
            borderRadius: 8,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: theme.colors.card,
        },
    });
