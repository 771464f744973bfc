import { useSession, useSettings, useStore, useVaultValue } from '../../components/app_context.js';
import Card from '../../components/card.js';
import SettingRow from '../../components/setting_row.js';
import SwitchRow from '../../components/switch_row.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { usePasscode } from '../lock/use_passcode.js';

const BIOMETRICS = 'Unlock with face or fingerprint';

export default function SecurityCard() {
    const session = useSession();
    const dialogs = useDialogs();
    const passcode = usePasscode();
    const { appLock, biometric } = useSettings();
    const { isSet, isSplit } = useStore(session.passcode);
    const { hasBiometrics } = useStore(session);
    const hasOpenLocks = useVaultValue((vault) => vault.hasOpenLocks());
    const attempting = (work) => (value) => dialogs.attempt(() => work(value));

    async function setAppLock(on) {
        if (on && (await passcode.ensureSet())) await session.appLock.turnOn();
        if (!on && (await passcode.ask('Turn off app lock'))) await session.appLock.turnOff();
    }

    // Enabling requires the passcode, so that someone holding the unlocked app cannot enroll their biometrics.
    async function setBiometric(isEnabled) {
        if (isEnabled && !(await passcode.ask('Turn on face or fingerprint'))) return;
        await session.appLock.setBiometric(isEnabled);
    }

    const announcing = (flow, message) => async () => (await flow()) && dialogs.toast(message);

    return (
        <Card title="Security">
            <SwitchRow label="App lock" value={appLock} onValueChange={attempting(setAppLock)} />
            {hasBiometrics && (
                <SwitchRow
                    label={BIOMETRICS}
                    detail={!appLock && 'Turn on app lock first'}
                    value={biometric}
                    disabled={!appLock}
                    onValueChange={attempting(setBiometric)}
                />
            )}
            {isSet ? (
                <SettingRow
                    label="Change passcode"
                    onPress={announcing(passcode.change, 'Passcode changed')}
                />
            ) : (
                <SettingRow label="Set passcode" onPress={announcing(passcode.ensureSet, 'Passcode set')} />
            )}
            {isSplit && (
                <SettingRow
                    label="Make your passcodes one"
                    detail="Two devices each set a passcode, and neither opens what the other locked."
                    onPress={announcing(passcode.unite, 'The passcodes are now one')}
                />
            )}
            {(appLock || hasOpenLocks) && (
                <SettingRow label="Lock now" onPress={attempting(session.appLock.lockNow)} />
            )}
        </Card>
    );
}
