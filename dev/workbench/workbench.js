import { useState } from 'react';
import { useColorScheme } from 'react-native';
import Text from '../../components/text.js';
import { SURFACES } from '../../theme/palettes.js';
import Themed from '../../theme/themed.js';
import AppFrame from './app_frame.js';
import Assistant from './assistant.js';
import OtherApp from './other_app.js';
import { createPhoneSystem } from './phone_system.js';
import Switches from './switches.js';
import Watch from './watch/watch.js';
import Widgets from './widgets/widgets.js';

const PHONE_SIZE = { width: 390, height: 800 };
const DESKTOP_SIZE = { width: 1200, height: 800 };

export default function Workbench() {
    const [phoneSystem] = useState(createPhoneSystem);
    const [isDesktopSize, setDesktopSize] = useState(false);
    const colorScheme = useColorScheme();
    return (
        <Themed>
            <main style={{ ...styles.page, colorScheme, background: SURFACES[colorScheme].page }}>
                <AppFrame phoneSystem={phoneSystem} {...(isDesktopSize ? DESKTOP_SIZE : PHONE_SIZE)} />
                <div style={styles.standIns}>
                    <header style={styles.header}>
                        <Text kind="heading" role="heading" aria-level={1}>
                            Foldaway workbench
                        </Text>
                        <Text kind="detail">
                            The app, beside stand-ins for what only a phone has. Turn on Sample notes to fill
                            them.
                        </Text>
                    </header>
                    <div style={styles.switches}>
                        <Switches
                            phoneSystem={phoneSystem}
                            isDesktopSize={isDesktopSize}
                            onDesktopSizeChange={setDesktopSize}
                        />
                    </div>
                    <div style={styles.widgets}>
                        <Widgets phoneSystem={phoneSystem} colorScheme={colorScheme} />
                    </div>
                    <div style={styles.watch}>
                        <Watch phoneSystem={phoneSystem} />
                    </div>
                    <div style={styles.inputs}>
                        <Assistant phoneSystem={phoneSystem} />
                        <OtherApp phoneSystem={phoneSystem} />
                    </div>
                </div>
            </main>
        </Themed>
    );
}

const WRAPPING_ROW = { display: 'flex', flexWrap: 'wrap', alignContent: 'flex-start', gap: 16 };

const styles = {
    page: { ...WRAPPING_ROW, flex: 1, justifyContent: 'safe center', padding: 16, overflow: 'auto' },
    standIns: { ...WRAPPING_ROW, flex: '1 1 394px', maxWidth: 1100 },
    header: { display: 'flex', flexDirection: 'column', gap: 4, width: '100%', paddingTop: 8 },
    switches: { width: '100%' },
    widgets: { width: 394 },
    watch: { flex: '1 1 268px', minWidth: 0 },
    inputs: {
        flex: '1 1 240px',
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(240px, 1fr))',
        alignContent: 'start',
        gap: 16,
    },
};
