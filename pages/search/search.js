import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVault } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { countOf } from '../../components/count_of.js';
import { focusedRow, focusRow } from '../../components/focus_row.js';
import { LIST_KEYBOARD_PROPS } from '../../components/list_keyboard_props.js';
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

const keyOf = ({ id }) => id;

// The query lives only in this component's state: never in storage, the address or the browser's history.
export default function Search() {
    const vault = useVault();
    const go = useGo();
    const { attempt } = useDialogs();
    const { panes } = useLayout();
    const isActiveTab = usePlace(({ tab }) => tab === 'Search');
    const [query, setQuery] = useState('');
    const searchState = useSearch(query, { paused: !isActiveTab });
    const { results } = searchState;
    const fieldRef = useRef(null);
    const listRef = useRef(null);

    useEffect(() => {
        if (isActiveTab && go.getState().open.length === 0) fieldRef.current.focus();
    }, [isActiveTab, go]);

    const openResult = useCallback(
        (id, resultQuery) => attempt(() => openAtMatch(vault, go, id, resultQuery)),
        [attempt, go, vault],
    );
    const renderItem = useCallback(
        ({ item, extraData }) => <ResultRow id={item.id} query={extraData} onOpen={openResult} />,
        [openResult],
    );

    function changeQuery(text) {
        setQuery(text);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    function focusResult(index) {
        if (index < 0) fieldRef.current.focus();
        else if (index < results.length) focusRow(listRef.current, index, results[index].id);
    }

    function moveFocus(offset) {
        const focusedIndex = results.findIndex(({ id }) => id === focusedRow());
        focusResult(focusedIndex + offset);
    }

    useKeys({
        next: () => moveFocus(1),
        previous: () => moveFocus(-1),
        search: () => fieldRef.current.focus(),
    });

    function handleFieldKeyPress(event) {
        if (event.nativeEvent.key !== 'ArrowDown') return;
        event.preventDefault();
        focusResult(0);
    }

    return (
        <View role="search" style={styles.fill}>
            <SearchField
                ref={fieldRef}
                label="Search notes"
                value={query}
                onChangeText={changeQuery}
                onKeyPress={handleFieldKeyPress}
                blurOnSubmit={!inBrowser}
                onSubmitEditing={() => inBrowser && focusResult(0)}
                style={[styles.field, panes === 1 && styles.fieldAtTop]}
            />
            <Text kind="detail" role="status" aria-live="polite" style={styles.count}>
                {describeCount(searchState)}
            </Text>
            {results.length === 0 ? (
                <NoResults found={searchState} />
            ) : (
                <LegendList
                    ref={listRef}
                    recycleItems
                    data={results}
                    extraData={searchState.query}
                    keyExtractor={keyOf}
                    renderItem={renderItem}
                    estimatedItemSize={110}
                    drawDistance={120}
                    {...LIST_KEYBOARD_PROPS}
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
