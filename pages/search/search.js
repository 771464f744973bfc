import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVault } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { countOf } from '../../components/count_of.js';
import { focusRow } from '../../components/focus_row.js';
import Text from '../../components/text.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo, usePlace } from '../../components/use_go.js';
import { useKeys } from '../../components/use_keys.js';
import { useLayout } from '../../components/use_layout.js';
import NoResults from './no_results.js';
import { openAtMatch } from './open_at_match.js';
import ResultRow from './result_row.js';
import SearchField from './search_field.js';
import { useSearch } from './use_search.js';

function describeCount({ results, more, done }) {
    if (results.length === 0) return '';
    if (!done) return 'Searching…';
    return more
        ? `More than ${results.length} results. Add a word to narrow them.`
        : countOf(results.length, 'result');
}

const UNDER_KEYBOARD = { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' };

const keyOf = ({ id }) => id;

// The query lives only in this component's state: never in storage, the address or the browser's history.
export default function Search() {
    const vault = useVault();
    const go = useGo();
    const { attempt } = useDialogs();
    const { panes } = useLayout();
    const onThisTab = usePlace(({ tab }) => tab === 'Search');
    const [query, setQuery] = useState('');
    const found = useSearch(query, { paused: !onThisTab });
    const field = useRef(null);
    const list = useRef(null);

    useEffect(() => {
        if (onThisTab && go.getState().open.length === 0) field.current.focus();
    }, [onThisTab, go]);

    const open = useCallback(
        (id, words) => attempt(() => openAtMatch(vault, go, id, words)),
        [attempt, go, vault],
    );
    const renderItem = useCallback(
        ({ item, extraData }) => <ResultRow id={item.id} query={extraData} onOpen={open} />,
        [open],
    );

    function type(text) {
        setQuery(text);
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }

    function focusResult(index) {
        const id = found.results[index]?.id;
        if (id) focusRow(list.current, index, `[data-result="${id}"]`);
        else if (index < 0) field.current.focus();
    }

    const step = (by) =>
        focusResult(found.results.map(keyOf).indexOf(document.activeElement.dataset.result) + by);
    useKeys({ next: () => step(1), previous: () => step(-1), search: () => field.current.focus() });

    function onFieldKey(event) {
        if (event.key !== 'ArrowDown') return;
        event.preventDefault();
        focusResult(0);
    }

    return (
        <View role="search" style={styles.fill}>
            <SearchField
                ref={field}
                label="Search notes"
                value={query}
                onChangeText={type}
                onKeyPress={onFieldKey}
                blurOnSubmit={!inBrowser}
                onSubmitEditing={() => inBrowser && focusResult(0)}
                style={[styles.field, panes === 1 && styles.fieldAtTop]}
            />
            <Text kind="detail" role="status" aria-live="polite" style={styles.count}>
                {describeCount(found)}
            </Text>
            {found.results.length === 0 ? (
                <NoResults found={found} />
            ) : (
                <LegendList
                    ref={list}
                    recycleItems
                    data={found.results}
                    extraData={found.query}
                    keyExtractor={keyOf}
                    renderItem={renderItem}
                    estimatedItemSize={110}
                    drawDistance={120}
                    {...(!inBrowser && UNDER_KEYBOARD)}
                    style={styles.fill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    field: { marginTop: 4, marginHorizontal: 16 },
    fieldAtTop: { marginTop: 12 },
    count: { marginHorizontal: 16, marginVertical: 11 },
});
