import { StyleSheet, View } from 'react-native';
import { useSession, useSettings, useVaultValue } from '../../components/app_context.js';
import Breadcrumbs from '../../components/breadcrumbs.js';
import Button from '../../components/button.js';
import EmptyState from '../../components/empty_state.js';
import Header from '../../components/header.js';
import { useGo } from '../../components/use_go.js';
import { useLayout } from '../../components/use_layout.js';
import SyncBanner from '../linking/sync_banner.js';
import LockedItem from '../lock/locked_item.js';
import ItemBrowser from './item_browser.js';
import { itemMenu } from './item_menu.js';
import NewButton from './new_button.js';
import ProblemsNotice from './problems_notice.js';
import SyncIcon from './sync_icon.js';
import { useListActions } from './use_list_actions.js';

const SORTS = [
    ['edited', 'Sort by edited', 'clock-edit-outline'],
    ['created', 'Sort by created', 'calendar-blank-outline'],
    ['title', 'Sort by title', 'sort-alphabetical-ascending'],
];

const createMenuSection = (items, heading) =>
    items.map((item, index) =>
        index === 0 ? { ...item, divided: true, heading } : { ...item, divided: false },
    );

export default function Library({ folderId = null }) {
    const go = useGo();
    const { panes } = useLayout();
    const { settings } = useSession();
    const sort = useSettings((all) => all.sort ?? 'edited');
    const folder = useVaultValue((vault) => folderId && vault.entry(folderId));
    const actions = useListActions();
    const onBack = folderId && panes < 3 ? go.up : undefined;
    const crumbs = <Breadcrumbs folderId={folderId} onOpen={go.folder} style={styles.crumbs} />;

    if (folderId && (!folder || folder.deleted)) {
        return (
            <EmptyState
                icon="folder-remove-outline"
                message="This folder is gone"
                detail={folder && 'You can restore it from Recently deleted.'}
            >
                <Button label="Open the Library" onPress={() => go.folder(null)} />
            </EmptyState>
        );
    }

    if (folder?.isLocked) {
        return (
            <>
                <Header title={folder.title} onBack={onBack} />
                <View style={styles.lockedCrumbs}>{crumbs}</View>
                <LockedItem id={folderId} />
            </>
        );
    }

    const sorts = SORTS.map(([value, label, icon]) => ({
        label,
        icon,
        checked: value === sort,
        onPress: () => settings.set({ sort: value }),
    }));
    // The keys act on a row or on the open note, not on the folder around them.
    const folderItems = folder
        ? itemMenu([folder], actions).map((item) => ({ ...item, shortcut: undefined }))
        : [];

    return (
        <ItemBrowser
            title={folder?.title ?? 'Library'}
            listKey={`${folderId}/${sort}`}
            readIds={(vault) => vault.children(folderId, sort)}
            view="libraryView"
            usualView="rows"
            onBack={onBack}
            status={panes < 3 && <SyncIcon />}
            menu={[...createMenuSection(sorts), ...createMenuSection(folderItems, 'This folder')]}
            above={
                folder ? (
                    crumbs
                ) : (
                    <>
                        <ProblemsNotice />
                        <SyncBanner />
                    </>
                )
            }
            empty={<EmptyState icon="note-edit-outline" message="No notes yet — tap + to write your first" />}
            floating={<NewButton folderId={folderId} />}
        />
    );
}

const styles = StyleSheet.create({
    // The crumbs' tall targets tuck up under the header.
    crumbs: { marginTop: -14 },
    lockedCrumbs: { paddingTop: 8, paddingHorizontal: 16 },
});
