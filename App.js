import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PartsContext, SessionContext, useSubscription } from './components/app_context.js';
import Phases from './navigation/phases.js';
import Themed from './theme/themed.js';

export default function App({ parts, session }) {
    const { settings } = session;
    const themeColor = useSubscription(settings, () => settings.get().themeColor);
    const appearance = useSubscription(settings, () => settings.get().appearance);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PartsContext value={parts}>
                    <SessionContext value={session}>
                        <Themed themeColor={themeColor} appearance={appearance}>
                            <Phases />
                        </Themed>
                    </SessionContext>
                </PartsContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
