import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from '../../../components/app_context.js';
import IconButton from '../../../components/icon_button.js';
import Text from '../../../components/text.js';
import { ROOT_ID } from './page_cache.js';
import PageRows from './page_rows.js';
import PasscodePad from './passcode_pad.js';
import QuickAdd from './quick_add.js';
import WatchRow from './watch_row.js';

const HINTS = {
    missing: 'This item is no longer in your library',
    unreachable: 'Bring your iPhone closer to read this',
};

export default function PageScreen({ model, route, onNavigate, onBack }) {
    const { version, pendingCount } = useStore(model);
    const [page, setPage] = useState(null);
    const [isPadPresented, setPadPresented] = useState(Boolean(route.isLocked));

    useEffect(() => {
        let isCancelled = false;
        model.client.loadPage(route).then((result) => {
            if (!isCancelled) setPage(result);
        });
        return () => {
            isCancelled = true;
        };
    }, [model, route, version]);

    const isLocked = page?.type === 'locked';
    if (isLocked && isPadPresented)
        return <PasscodePad model={model} onCancel={() => setPadPresented(false)} />;
    return (
        <ScrollView contentContainerStyle={styles.list} showsVerticalScrollIndicator={false}>
            {route.id === ROOT_ID ? (
                <QuickAdd pendingCount={pendingCount} onAdd={model.addText} />
            ) : (
                <View style={styles.back}>
                    <IconButton icon="chevron-left" label="Back" onPress={onBack} />
                </View>
            )}
            {page?.rows && (
                <PageRows
                    page={page}
                    onNavigate={onNavigate}
                    onToggle={(row) => model.toggleItem(row, page)}
                />
            )}
            {isLocked && <WatchRow icon="lock" text="Enter passcode" onPress={() => setPadPresented(true)} />}
            {page?.type in HINTS && (
                <Text kind="detail" style={styles.hint}>
                    {HINTS[page.type]}
                </Text>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: 10, paddingVertical: 16, gap: 4 },
    back: { marginVertical: -8, alignItems: 'flex-start' },
    hint: { padding: 12, textAlign: 'center' },
});
