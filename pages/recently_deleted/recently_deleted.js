import { LegendList } from '@legendapp/list/react-native';
import { StyleSheet, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import Page from '../../components/page.js';
import Text from '../../components/text.js';
import { LIMITS } from '../../vault/limits.js';
import DeletedRow from './deleted_row.js';
import { useDeletedActions } from './use_deleted_actions.js';

const HOW_LONG = `What you delete stays here for ${LIMITS.daysUntilPurge} days.`;

export default function RecentlyDeleted() {
    const actions = useDeletedActions();
    const ids = useVaultValue((vault) => vault.recentlyDeleted());
    return (
        <Page title="Recently deleted" scroll={false}>
            {ids.length === 0 ? (
                <EmptyState icon="trash-can-outline" message="Nothing to restore" detail={HOW_LONG} />
            ) : (
                <>
                    <View style={styles.lead}>
                        <Text kind="detail" style={styles.fill}>
                            {HOW_LONG}
                        </Text>
                        <Button kind="plain" label="Delete all" onPress={() => actions.deleteForever(ids)} />
                    </View>
                    <LegendList
                        recycleItems
                        data={ids}
                        keyExtractor={(id) => id}
                        estimatedItemSize={90}
                        renderItem={({ item }) => <DeletedRow id={item} />}
                        style={styles.fill}
                    />
                </>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    lead: { paddingStart: 16, paddingEnd: 4, paddingBottom: 4, flexDirection: 'row', alignItems: 'center' },
});
