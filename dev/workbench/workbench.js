import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { SURFACES } from '../../theme/palettes.js';
import Themed from '../../theme/themed.js';
import AppFrame from './app_frame.js';
import Assistant from './assistant.js';
import OtherApp from './other_app.js';
import Switches from './switches.js';
import { createPhoneSystem } from './phone_system.js';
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
                <div style={{ ...styles.column, width: 370 }}>
                    <Widgets phoneSystem={phoneSystem} colorScheme={colorScheme} />
                    <Assistant phoneSystem={phoneSystem} />
                </div>
                <div style={{ ...styles.column, width: 268 }}>
                    <Watch phoneSystem={phoneSystem} />
                </div>
                <div style={{ ...styles.column, width: 268 }}>
                    <Switches
                        phoneSystem={phoneSystem}
                        isDesktopSize={isDesktopSize}
                        onDesktopSizeChange={setDesktopSize}
                    />
                    <OtherApp phoneSystem={phoneSystem} />
                </div>
            </main>
        </Themed>
    );
}

const styles = {
    page: {
        display: 'flex',
        flex: 1,
        flexWrap: 'wrap',
        alignContent: 'flex-start',
        justifyContent: 'safe center',
        gap: 16,
        padding: 16,
        overflow: 'auto',
    },
    column: { display: 'flex', flexDirection: 'column', gap: 16 },
};
