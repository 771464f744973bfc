import { StyleSheet, View } from 'react-native';
import { useStore } from '../../components/app_context.js';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';

const BEZEL_WIDTH = 10;

export default function AppFrame({ phoneSystem, width, height }) {
    const isAppRunning = useStore(phoneSystem, (state) => state.isAppRunning);

    // dev/extension_stand_ins.js reads this property from inside the iframe.
    function attachPhoneSystem(iframe) {
        if (iframe) iframe.phoneSystem = phoneSystem;
    }

    return (
        <View style={[styles.frame, { width: width + 2 * BEZEL_WIDTH, height: height + 2 * BEZEL_WIDTH }]}>
            {isAppRunning ? (
                <iframe
                    ref={attachPhoneSystem}
                    title="Foldaway"
                    src="/"
                    style={{ width, height, border: 0 }}
                />
            ) : (
                <EmptyState icon="cellphone" message="The app is closed">
                    <Button label="Open Foldaway" onPress={phoneSystem.launchApp} />
                </EmptyState>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: 36, borderWidth: BEZEL_WIDTH, borderColor: '#48484A' },
});
