import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../../components/app_context.js';
import Button from '../../../components/button.js';
import { THEME_COLORS } from '../../../theme/palettes.js';
import Themed from '../../../theme/themed.js';
import Panel from '../panel.js';
import StorageInspector from '../storage_inspector.js';
import SwitchRow from '../switch_row.js';
import { ROOT_ID } from './page_cache.js';
import PageScreen from './page_screen.js';
import { createWatchModel } from './watch_model.js';

export default function Watch({ phoneSystem: { watchConnectivity } }) {
    const [model] = useState(() => createWatchModel(watchConnectivity));
    const [routes, setRoutes] = useState([{ id: ROOT_ID }]);
    const { lockCount } = useStore(model);
    const isReachable = useStore(watchConnectivity, (state) => state.isReachable);
    const accent = model.client.getContext()?.accent;
    const themeColor = Object.keys(THEME_COLORS).find((name) => THEME_COLORS[name].dark === accent);
    const route = routes.at(-1);
    return (
        <Panel title="Watch stand-in">
            <Themed themeColor={themeColor} appearance="dark">
                <View role="group" aria-label="Watch screen" style={styles.screen}>
                    <PageScreen
                        key={`${lockCount}/${route.id}`}
                        model={model}
                        route={route}
                        onNavigate={(nextRoute) => setRoutes([...routes, nextRoute])}
                        onBack={() => setRoutes(routes.slice(0, -1))}
                    />
                </View>
            </Themed>
            <SwitchRow label="Near the phone" value={isReachable} onChange={watchConnectivity.setReachable} />
            <Button kind="secondary" label="Leave and come back" onPress={model.reopenApp} />
            <StorageInspector
                label="Stored on the watch"
                value={{ outbox: model.client.listPendingRequests(), pages: model.client.listCachedPages() }}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    screen: {
        width: 236,
        height: 300,
        alignSelf: 'center',
        overflow: 'hidden',
        borderRadius: 52,
        borderWidth: 8,
        borderColor: '#48484A',
        backgroundColor: '#000000',
    },
});
