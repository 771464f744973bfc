import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Notice from '../../components/notice.js';
import ForgotPasscode from './forgot_passcode.js';
import LockLayout from './lock_layout.js';
import PasscodePad from './passcode_pad.js';
import { proofOf } from './proofs.js';
import ScrambledName from './scrambled_name.js';
import { useBiometricUnlock } from './use_biometric_unlock.js';

const OLD_PASSCODE = 'Changed your passcode on another device? Enter the old one here, once.';
const BIOMETRICS_CHANGED =
    'A face or fingerprint was added or removed, so they are off until you turn them on in Settings.';

export default function LockScreen() {
    const { appLock } = useSession();
    const biometrics = useBiometricUnlock();
    const [mayNeedOldPasscode, setMayNeedOldPasscode] = useState(false);

    async function submit(code) {
        const result = await appLock.unlock(code);
        if (result.mayNeedOldPasscode) setMayNeedOldPasscode(true);
        proofOf(result);
    }

    return (
        <View role="main" style={styles.screen}>
            <LockLayout>
                <ScrambledName />
                <PasscodePad submit={submit} />
                <View style={styles.foot}>
                    {mayNeedOldPasscode && <Notice message={OLD_PASSCODE} style={styles.notice} />}
                    {biometrics.hasChanged && (
                        <Notice icon="fingerprint" message={BIOMETRICS_CHANGED} style={styles.notice} />
                    )}
                    {biometrics.available && (
                        <Button
                            kind="plain"
                            icon="fingerprint"
                            label="Use face or fingerprint"
                            onPress={biometrics.unlock}
                        />
                    )}
                    <ForgotPasscode />
                </View>
            </LockLayout>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    foot: { width: '100%', maxWidth: 360, alignItems: 'center' },
    notice: { alignSelf: 'stretch', marginVertical: 4 },
});
