import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { TYPE_NAMES } from '../../components/describe_entry.js';
import Icon from '../../components/icon.js';
import IconButton from '../../components/icon_button.js';
import SwipeToDelete from '../../components/swipe_to_delete.js';
import Touchable from '../../components/touchable.js';
import { drag, useDropTarget } from '../../components/use_drop_target.js';
import { useEntryWithPreview } from '../../components/use_entry_with_preview.js';
import { usePlace } from '../../components/use_go.js';
import { useStyles } from '../../theme/use_styles.js';
import ItemRow from './item_row.js';
import ItemTile from './item_tile.js';
import { describeAloud } from './item_wording.js';

const SPOKEN_ACTIONS = [{ name: 'menu', label: 'More' }];

// One item of a list, as a row or a tile. It follows its own entry, so a change draws no other cell again.
export default function ItemCell({ id, tile, startOfDay, selection, handlers }) {
    const styles = useStyles(makeStyles);
    const entry = useEntryWithPreview(id);
    const isOpen = usePlace((place) => place.itemId === id);
    const selected = useStore(selection, (state) => state.selected?.has(id));
    const atCursor = useStore(selection, (state) => state.cursor === id);
    const dragged = useStore(drag, (state) => Boolean(state.ids?.includes(id)));
    const drop = useDropTarget(entry?.type === 'folder' ? id : undefined);
    const ref = useRef(null);

    // A recycled cell must not carry the focus over to another item.
    useLayoutEffect(() => {
        if (inBrowser && document.activeElement === ref.current) ref.current.blur();
    }, [id]);

    if (!entry) return null;
    const selecting = selected !== undefined;
    const card = (
        <View dataSet={drop.dataSet} style={dragged && styles.dragged}>
            <Touchable
                ref={ref}
                label={inBrowser ? undefined : describeAloud(entry)}
                aria-roledescription={TYPE_NAMES[entry.type]}
                accessibilityState={{ selected }}
                aria-pressed={selected}
                aria-current={isOpen || undefined}
                accessibilityActions={SPOKEN_ACTIONS}
                onAccessibilityAction={(event) => handlers.showMenu(id, event)}
                tabIndex={atCursor || !inBrowser ? 0 : -1}
                dataSet={{ row: id }}
                onFocus={() => selection.focus(id)}
                onBlur={selection.blur}
                onPress={(event) => handlers.press(id, event)}
                onLongPress={(event) => handlers.showMenu(id, event)}
                onContextMenu={(event) => handlers.showMenu(id, event)}
                onPointerDown={(event) => handlers.startDrag(id, event)}
                style={[styles.card, (selected ?? isOpen) && styles.marked, drop.over && styles.dropOver]}
            >
                {tile ? (
                    <ItemTile entry={entry} startOfDay={startOfDay} />
                ) : (
                    <ItemRow entry={entry} startOfDay={startOfDay} />
                )}
            </Touchable>
            <View style={[styles.corner, tile && styles.tileCorner, selecting && styles.passive]}>
                {selecting ? (
                    <Icon
                        name={selected ? 'check-circle' : 'circle-outline'}
                        tone={selected ? 'accent' : 'quiet'}
                        style={styles.tick}
                    />
                ) : (
                    <IconButton
                        icon={entry.favorite ? 'star' : 'star-outline'}
                        label="Favorite"
                        size={20}
                        tone={entry.favorite ? 'accent' : 'quiet'}
                        aria-pressed={entry.favorite}
                        accessibilityState={{ selected: entry.favorite }}
                        tabIndex={atCursor || !inBrowser ? 0 : -1}
                        onPress={() => handlers.star(id)}
                    />
                )}
            </View>
        </View>
    );
    if (tile) return <View style={styles.tileCell}>{card}</View>;
    return (
        <View style={styles.rowCell}>
            <SwipeToDelete id={id} enabled={!selecting && !dragged} onDelete={() => handlers.remove(id)}>
                {card}
            </SwipeToDelete>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        rowCell: { paddingHorizontal: 8, paddingBottom: 12 },
        tileCell: { paddingHorizontal: 8, paddingBottom: 16 },
        card: { borderRadius: 16, backgroundColor: theme.colors.card },
        marked: { backgroundColor: theme.colors.selected },
        dropOver: {
            backgroundColor: theme.colors.accentSoft,
            boxShadow: `inset 0 0 0 2px ${theme.colors.accent}`,
        },
        dragged: { opacity: 0.5 },
        corner: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            right: 4,
            justifyContent: 'center',
            pointerEvents: 'box-none',
        },
        tileCorner: { bottom: 4, justifyContent: 'flex-end' },
        passive: { pointerEvents: 'none' },
        tick: { margin: 10 },
    });
