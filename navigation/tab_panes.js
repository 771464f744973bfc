import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { inBrowser } from '../components/browser.js';
import { usePlace } from '../components/use_go.js';
import { useLayout } from '../components/use_layout.js';
import Favorites from '../pages/favorites/favorites.js';
import Library from '../pages/library/library.js';
import Search from '../pages/search/search.js';
import Settings from '../pages/settings/settings.js';
import { useStyles } from '../theme/use_styles.js';
import NothingOpen from './nothing_open.js';
import { ROUTES } from './routes.js';
import Screen from './screen.js';

const Stack = createStackNavigator();

const LISTS = {
    Library: memo(Library),
    Favorites: memo(Favorites),
    Search: memo(Search),
    Settings: memo(Settings),
};

// One tab. Its list is the foot of the stack on a phone, and moves out beside the stack when there is room.
// The stack itself never moves, so an open note stays mounted through a resize.
export default function TabPanes({ route: { name: tab } }) {
    const styles = useStyles(makeStyles);
    const { panes } = useLayout();
    const folderId = usePlace((place) => (tab === 'Library' ? place.folderId : null));
    const still = useReducedMotion() || inBrowser || panes > 1;
    const split = panes > 1 && tab !== 'Settings';
    const List = LISTS[tab];
    return (
        <Screen style={styles.panes}>
            {split && (
                <View
                    role="region"
                    aria-label="List"
                    style={[styles.list, styles.roomy, panes === 3 && styles.wideList]}
                >
                    <List key={folderId} folderId={folderId} />
                </View>
            )}
            <View role="main" style={[styles.fill, panes > 1 && styles.roomy]}>
                <Stack.Navigator
                    screenLayout={({ children }) => <Screen>{children}</Screen>}
                    screenOptions={{
                        headerShown: false,
                        cardStyle: styles.fill,
                        animation: still ? 'none' : 'default',
                        // In a split layout, opening a result must not blur the search field.
                        keyboardHandlingEnabled: !split,
                        ...(split && { gestureEnabled: false }),
                    }}
                >
                    <Stack.Screen name="Browse">
                        {({ route }) => (split ? <NothingOpen /> : <List {...route.params} />)}
                    </Stack.Screen>
                    {ROUTES.map(({ name, component: Component }) => (
                        <Stack.Screen key={name} name={name}>
                            {({ route }) => <Component {...route.params} />}
                        </Stack.Screen>
                    ))}
                </Stack.Navigator>
            </View>
        </Screen>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        fill: { flex: 1 },
        panes: { flexDirection: 'row' },
        roomy: { paddingTop: 16 },
        list: { width: 320, borderEndWidth: 1, borderColor: theme.colors.card },
        wideList: { width: 380 },
    });
