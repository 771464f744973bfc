import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useParts, useVault } from '../components/app_context.js';
import { useGo } from '../components/use_go.js';
import { useLayout } from '../components/use_layout.js';
import Commands from '../pages/commands/commands.js';
import DragGhost from '../pages/library/drag_ghost.js';
import LinkHandler from '../pages/links/link_handler.js';
import Sidebar from '../pages/sidebar/sidebar.js';
import { useTheme } from '../theme/use_theme.js';
import AppKeys from './app_keys.js';
import { TABS } from './go.js';
import { frontKey, navigatorState } from './navigator_state.js';
import TabBar from './tab_bar.js';
import TabPanes from './tab_panes.js';
import UnsavedNotice from './unsaved_notice.js';
import UpdateNotice from './update_notice.js';

const Tabs = createBottomTabNavigator();

function navigationTheme({ dark, colors: { accent, page, text, card } }) {
    const colors = {
        primary: accent,
        background: page,
        card: page,
        text,
        border: card,
        notification: accent,
    };
    return { ...DefaultTheme, dark, colors };
}

// The place leads and the navigators follow. They move by themselves only to go back: by a swipe from the
// edge, or Android's button.
export default function Navigator() {
    const go = useGo();
    const vault = useVault();
    const theme = useTheme();
    const { updates } = useParts();
    const { panes } = useLayout();
    const container = useNavigationContainerRef();
    const [initialState] = useState(() => navigatorState(go.getState(), vault));
    const [ready, setReady] = useState(false);

    useLayoutEffect(() => {
        if (!ready) return undefined;
        const follow = () => container.resetRoot(navigatorState(go.getState(), vault));
        if (container.getCurrentRoute().key !== frontKey(go.getState(), vault)) follow();
        return go.subscribe(follow);
    }, [ready, container, go, vault]);

    function noticeBack() {
        if (ready && container.getCurrentRoute().key !== frontKey(go.getState(), vault)) go.back();
    }

    return (
        <NavigationContainer
            ref={container}
            theme={useMemo(() => navigationTheme(theme), [theme])}
            initialState={initialState}
            // The window's title never changes: browsers write titles to their history, unsealed.
            documentTitle={{ enabled: false }}
            onReady={() => setReady(true)}
            onStateChange={noticeBack}
        >
            <Tabs.Navigator
                tabBar={() => (panes === 3 ? <Sidebar /> : <TabBar />)}
                screenOptions={{ headerShown: false, tabBarPosition: panes === 1 ? 'bottom' : 'left' }}
            >
                {TABS.map((name) => (
                    <Tabs.Screen key={name} name={name} component={TabPanes} />
                ))}
            </Tabs.Navigator>
            {updates && <UpdateNotice style={styles.notice} />}
            <UnsavedNotice style={styles.notice} />
            <DragGhost />
            <AppKeys />
            <Commands />
            <LinkHandler />
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({ notice: { margin: 8 } });
