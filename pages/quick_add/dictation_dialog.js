import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useParts, useSession, useStore, useVault } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Dialog from '../../components/dialog.js';
import ErrorText from '../../components/error_text.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';
import { createListening } from './listening.js';

export default function DictationDialog({ title, save, onClose }) {
    const styles = useStyles(makeStyles);
    const { dictation } = useParts();
    const session = useSession();
    const vault = useVault();
    const [listening] = useState(() =>
        createListening({ dictation, session, vault, save, onSaved: onClose }),
    );
    const { phase, text, error } = useStore(listening);
    const isPaused = phase === 'paused';
    useEffect(() => listening.start(), [listening]);

    const actions = [
        { label: 'Cancel', onPress: () => onClose() },
        { label: 'Done', disabled: !text, onPress: listening.finish },
    ];
    return (
        <Dialog firm title={title} actions={actions} onClose={onClose}>
            <View style={styles.stage}>
                <View style={[styles.halo, !isPaused && styles.liveHalo]}>
                    <View style={[styles.microphone, !isPaused && styles.live]}>
                        <Icon
                            name={isPaused ? 'microphone-off' : 'microphone'}
                            size={32}
                            tone={isPaused ? 'quiet' : 'onAccent'}
                        />
                    </View>
                </View>
                {Boolean(text || !error) && (
                    <Text kind="body" tone={text ? 'text' : 'quiet'} style={styles.centered}>
                        {text || (isPaused ? 'Nothing was heard' : 'Listening…')}
                    </Text>
                )}
                <ErrorText style={styles.centered}>{error}</ErrorText>
                {isPaused && (
                    <Button
                        kind="secondary"
                        label={text ? 'Say more' : 'Try again'}
                        onPress={listening.listen}
                    />
                )}
                <Text kind="detail" style={styles.centered}>
                    Your voice never leaves this device.
                </Text>
            </View>
        </Dialog>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        stage: { alignItems: 'center', gap: 12 },
        halo: { padding: 12, borderRadius: 44 },
        liveHalo: { backgroundColor: theme.colors.accentSoft },
        microphone: { padding: 16, borderRadius: 32, backgroundColor: theme.colors.selected },
        live: { backgroundColor: theme.colors.accent },
        centered: { textAlign: 'center' },
    });
