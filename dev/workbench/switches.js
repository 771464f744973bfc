import { useStore } from '../../components/app_context.js';
import { keySwitches } from '../key_switches.js';
import { SAMPLE_PASSCODE } from '../sample_notes.js';
import Panel from './panel.js';
import SwitchRow from './switch_row.js';

export default function Switches({ phoneSystem, isDesktopSize, onDesktopSizeChange }) {
    const { cloud, biometrics } = useStore(keySwitches);
    const { hasSamples, toggleSamples, isAppRunning } = useStore(phoneSystem);
    const hasSensor = biometrics === 'accept' || biometrics === 'refuse';
    return (
        <Panel title="Switches">
            <div style={styles.grid}>
                <SwitchRow
                    label="Cloud sign-in"
                    value={cloud === 'signed_in'}
                    onChange={(isOn) => keySwitches.set({ cloud: isOn ? 'signed_in' : 'signed_out' })}
                />
                <SwitchRow
                    label="Biometrics"
                    value={hasSensor}
                    onChange={(isOn) => keySwitches.set({ biometrics: isOn ? 'accept' : 'none' })}
                />
                <SwitchRow
                    label="Face is recognized"
                    value={biometrics === 'accept'}
                    disabled={!hasSensor}
                    onChange={(isOn) => keySwitches.set({ biometrics: isOn ? 'accept' : 'refuse' })}
                />
                <SwitchRow
                    label="Sample notes"
                    detail={`Their passcode is ${SAMPLE_PASSCODE}`}
                    value={hasSamples}
                    disabled={!toggleSamples}
                    onChange={toggleSamples}
                />
                <SwitchRow
                    label="App is running"
                    value={isAppRunning}
                    onChange={isAppRunning ? phoneSystem.terminateApp : phoneSystem.launchApp}
                />
                <SwitchRow label="Desktop size" value={isDesktopSize} onChange={onDesktopSizeChange} />
            </div>
        </Panel>
    );
}

const styles = {
    grid: {
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(max(220px, 25%), 1fr))',
        columnGap: 40,
    },
};
