import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession, useStore } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Notice from '../../components/notice.js';
import Page from '../../components/page.js';
import Text from '../../components/text.js';
import { useGo } from '../../components/use_go.js';
import PhraseCard from './phrase_card.js';
import Secret from './secret.js';
import TurnOnSync from './turn_on_sync.js';

const QrCode = lazy(() => import('./qr_code.js'));

export default function LinkDevice() {
    const { mode, address } = useStore(useSession().sync);
    const go = useGo();

    if (mode !== 'on') return <TurnOnSync />;
    return (
        <Page title="Link a device">
            <Text tone="quiet">
                On the other device, open Settings and choose “Join with a recovery phrase”. Then scan this
                code, or type the words.
            </Text>
            <Secret>
                {({ phrase, code }) => (
                    <>
                        <View style={styles.code}>
                            <Suspense>
                                <QrCode text={code} label="QR code that links a device" />
                            </Suspense>
                        </View>
                        <Text kind="detail" selectable style={styles.address}>
                            Server: {address}
                        </Text>
                        <PhraseCard phrase={phrase} />
                        <Notice
                            icon="eye-off-outline"
                            message="Anyone with the code or the words can read your notes."
                        />
                        <Button label="Done" onPress={() => go.back()} />
                    </>
                )}
            </Secret>
        </Page>
    );
}

const styles = StyleSheet.create({
    code: { width: 232, height: 232, alignSelf: 'center' },
    address: { textAlign: 'center' },
});
