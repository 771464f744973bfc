import { useEffect, useId, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Dialog from '../../components/dialog.js';
import Text from '../../components/text.js';
import { useKeys } from '../../components/use_keys.js';
import SearchField from '../search/search_field.js';
import PaletteRow from './palette_row.js';
import { useChoices } from './use_choices.js';

const STEPS = { ArrowDown: 1, ArrowUp: -1 };

// Closes with the chosen note, folder or command, for its caller to run.
export default function Palette({ commands, onClose }) {
    const listId = useId();
    const field = useRef(null);
    const [query, setQuery] = useState('');
    const [place, setPlace] = useState(0);
    const [entered, setEntered] = useState(false);
    const { choices, settled } = useChoices(query, commands);
    const active = Math.min(place, choices.length - 1);
    useKeys({ commands: () => onClose() });

    // A quick typist's Enter waits for the results of what was typed.
    const chosen = entered && settled && choices[active];
    useEffect(() => {
        if (chosen) onClose(chosen);
    }, [chosen, onClose]);

    function type(text) {
        setQuery(text);
        setPlace(0);
        setEntered(false);
    }

    function move(event) {
        if (!STEPS[event.key] || choices.length === 0) return;
        event.preventDefault();
        setPlace((active + STEPS[event.key] + choices.length) % choices.length);
    }

    return (
        <Dialog label="Commands" atTop scroll={false} onClose={onClose} style={styles.dialog}>
            <SearchField
                ref={field}
                autoFocus
                role="combobox"
                label="Find a note, folder or command"
                aria-expanded={choices.length > 0}
                aria-controls={listId}
                aria-activedescendant={active < 0 ? undefined : `${listId}-${active}`}
                value={query}
                blurOnSubmit={false}
                onChangeText={type}
                onKeyPress={move}
                onSubmitEditing={() => setEntered(true)}
                style={styles.field}
            />
            {choices.length === 0 ? (
                <Text tone="quiet" role="status" style={styles.nothing}>
                    Nothing found
                </Text>
            ) : (
                <ScrollView
                    id={listId}
                    role="listbox"
                    aria-label="Results"
                    style={styles.list}
                    contentContainerStyle={styles.rows}
                >
                    {choices.map((choice, index) => (
                        <PaletteRow
                            key={index}
                            id={`${listId}-${index}`}
                            choice={choice}
                            active={index === active}
                            onPress={() => onClose(choice)}
                        />
                    ))}
                </ScrollView>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    dialog: { maxWidth: 600, maxHeight: 480 },
    field: { margin: -12 },
    list: { marginHorizontal: -20, marginBottom: -20, marginTop: 4 },
    rows: { paddingHorizontal: 8, paddingBottom: 8 },
    nothing: { paddingVertical: 24, textAlign: 'center' },
});
