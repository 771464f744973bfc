import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import KeyHint from '../../components/key_hint.js';
import { useGo, usePlace } from '../../components/use_go.js';
import { useStyles } from '../../theme/use_styles.js';
import FolderTree from './folder_tree.js';
import SidebarRow from './sidebar_row.js';
import SyncRow from './sync_row.js';

const Tree = memo(FolderTree);

export default function Sidebar() {
    const styles = useStyles(makeStyles);
    const go = useGo();
    // Within a folder, the tree shows where the user is.
    const current = usePlace(({ tab, folderId }) => (tab === 'Library' && folderId ? null : tab));
    const tab = (label) => ({ role: 'tab', label, active: current === label, onPress: () => go.tab(label) });
    return (
        <View role="navigation" aria-label="Sidebar" style={styles.sidebar}>
            <View role="tablist" aria-orientation="vertical">
                <View style={styles.aboveTabs}>
                    <SidebarRow
                        {...tab('Search')}
                        icon="magnify"
                        tone={current === 'Search' ? undefined : 'quiet'}
                        style={styles.search}
                    />
                    <KeyHint name="commands" overControl />
                </View>
                <SidebarRow {...tab('Favorites')} icon="star-outline" />
                <SidebarRow
                    {...tab('Library')}
                    icon="folder-outline"
                    folderId={null}
                    onPress={() => go.folder(null)}
                />
            </View>
            <Tree />
            <SidebarRow
                icon="trash-can-outline"
                label="Recently deleted"
                onPress={() => go.page('RecentlyDeleted')}
                style={styles.belowTree}
            />
            <View role="tablist" aria-orientation="vertical">
                <SidebarRow {...tab('Settings')} icon="cog-outline" />
            </View>
            <SyncRow />
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        sidebar: {
            width: 272,
            paddingHorizontal: 12,
            paddingTop: 20,
            paddingBottom: 10,
            borderEndWidth: 1,
            borderColor: theme.colors.card,
        },
        aboveTabs: { marginBottom: 12 },
        search: { minHeight: 48, borderRadius: 8, backgroundColor: theme.colors.card },
        belowTree: { marginTop: 8 },
    });
