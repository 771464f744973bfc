import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession, useStore, VaultContext } from '../components/app_context.js';
import { inBrowser } from '../components/browser.js';
import { createStore } from '../session/store.js';
import ErrorBoundary from '../components/error_boundary.js';
import SessionScreen from '../pages/linking/session_screen.js';
import Cover from '../pages/lock/cover.js';
import LockScreen from '../pages/lock/lock_screen.js';
import { useStyles } from '../theme/use_styles.js';
import { useTheme } from '../theme/use_theme.js';
import Frame from './frame.js';
import Navigator from './navigator.js';
import Places from './places.js';

// The lock takes the navigator's place rather than covering it: no note, dialog or toast is mounted beneath.
export default function Phases() {
    const { dark } = useTheme();
    const styles = useStyles(makeStyles);
    const { phase, vault, vaultId, covered } = useStore(useSession());
    const [lastPlace] = useState(() => createStore({ vaultId: null }));
    return (
        <View style={styles.app}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <VaultContext value={vault}>
                <ErrorBoundary key={phase}>
                    {phase === 'open' && (
                        <Places key={vaultId} lastPlace={lastPlace}>
                            <Frame>
                                <Navigator />
                            </Frame>
                        </Places>
                    )}
                    {phase !== 'open' && phase !== 'opening' && (
                        <Frame>{phase === 'locked' ? <LockScreen /> : <SessionScreen />}</Frame>
                    )}
                </ErrorBoundary>
            </VaultContext>
            {covered && (
                <View style={[StyleSheet.absoluteFill, styles.app]}>
                    <Cover />
                </View>
            )}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        app: {
            flex: 1,
            backgroundColor: theme.colors.page,
            ...(inBrowser && {
                fontSynthesis: 'none',
                colorScheme: theme.dark ? 'dark' : 'light',
                scrollbarColor: `${theme.colors.selected} transparent`,
            }),
        },
    });
