import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import { inBrowser, showLabelTooltip } from '../../components/browser.js';
import Icon from '../../components/icon.js';
import { useDropTarget } from '../../components/use_drop_target.js';
import { usePlace } from '../../components/use_go.js';
import SidebarRow from './sidebar_row.js';

const DRAG_EXPAND_DELAY_MS = 700;

// Steps get smaller further in, and then stop, so that a name always has room.
const indentOf = (depth) => Math.min(depth, 3) * 18 + Math.max(0, Math.min(depth, 8) - 3) * 6;

export default function TreeRow({ id, depth, expanded, isTabStop, handlers }) {
    const folder = useVaultValue((vault) => vault.entry(id));
    const hasSubfolders = useVaultValue((vault) => vault.subfolders(id).length > 0);
    const active = usePlace((place) => place.tab === 'Library' && place.folderId === id);
    const isDragOver = useDropTarget(id).over;

    useEffect(() => {
        if (!isDragOver || expanded || !hasSubfolders) return undefined;
        const timer = setTimeout(() => handlers.toggle(id), DRAG_EXPAND_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isDragOver, expanded, hasSubfolders, handlers, id]);

    if (!folder) return null;
    const indent = indentOf(depth);
    return (
        <View>
            <SidebarRow
                role="treeitem"
                icon="folder"
                label={folder.title}
                active={active}
                folderId={id}
                aria-level={depth + 1}
                aria-expanded={hasSubfolders ? expanded : undefined}
                accessibilityActions={[{ name: 'toggle', label: expanded ? 'Collapse' : 'Expand' }]}
                onAccessibilityAction={() => handlers.toggle(id)}
                tabIndex={isTabStop || !inBrowser ? 0 : -1}
                onPress={() => handlers.open(id)}
                onLongPress={(event) => handlers.showMenu(id, event)}
                onContextMenu={(event) => handlers.showMenu(id, event)}
                onPointerEnter={showLabelTooltip}
                onPointerDown={(event) => handlers.startDrag(id, event)}
                style={{ paddingLeft: indent + 38 }}
            >
                {folder.hasLock && (
                    <Icon name={folder.isLocked ? 'lock' : 'lock-open-variant-outline'} size={16} />
                )}
            </SidebarRow>
            {hasSubfolders && (
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={() => handlers.toggle(id)}
                    style={[styles.expandButton, { width: indent + 44 }]}
                >
                    {({ hovered }) => (
                        <Icon
                            name={expanded ? 'chevron-down' : 'chevron-right'}
                            size={18}
                            tone={hovered ? 'text' : 'quiet'}
                        />
                    )}
                </Pressable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    expandButton: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        paddingEnd: 15,
        alignItems: 'flex-end',
        justifyContent: 'center',
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
