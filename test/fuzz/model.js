import assert from 'node:assert/strict';

// What should be true, worked out from what users did and never from the merge. Every text and photo that a
// user enters is a word of its own: "w7w".

export const wordsIn = (value) => JSON.stringify(value ?? null).match(/w\d+w/g) ?? [];
const valueOf = (record, name) => record.fields[name]?.[1];

export function createModel() {
    const words = new Map();
    const photoWords = new Map();
    const faults = [];
    const purgedRecordIds = new Set();
    const model = { words, rewritten: new Set(), everUnlocked: new Set(), hasLostData: false };

    // `replaces` is the word that the user had on screen, and `locks` the passcodes that it was typed under.
    model.type = ({ recordId, kind, replaces, locks }) => {
        const word = `w${words.size}w`;
        words.set(word, { word, recordId, kind, replaces: words.get(replaces), locks, homes: new Set() });
        return word;
    };

    function lineOf(entry) {
        const line = [];
        for (let step = entry; step; step = step.replaces) line.push(step);
        return line;
    }

    // A copy is right only if its record also got a word that neither led to this one nor came from it.
    function hasRival(entry, recordId) {
        const isRival = (other) =>
            other.kind === entry.kind &&
            other.homes.has(recordId) &&
            !lineOf(entry).includes(other) &&
            !lineOf(other).includes(entry);
        const isPhotoOfPurgedNote = entry.kind === 'photo' && purgedRecordIds.has(recordId);
        return isPhotoOfPurgedNote || model.rewritten.has(recordId) || [...words.values()].some(isRival);
    }

    function noteStored(entry, recordId) {
        if (entry.homes.has(recordId)) return;
        const [firstHome = entry.recordId] = entry.homes;
        if (recordId !== firstHome && firstHome && !hasRival(entry, firstHome))
            faults.push(`${entry.word} got a false conflict copy`);
        if (entry.homes.size > 1 && !model.rewritten.has(firstHome))
            faults.push(`${entry.word} got two copies`);
        entry.homes.add(recordId);
        for (const earlier of lineOf(entry).slice(1)) earlier.mayVanish = true;
    }

    model.textIn = (record) => valueOf(record, 'body') || valueOf(record, 'text') || undefined;
    model.photoIn = (record) => photoWords.get(valueOf(record, 'photo'));
    model.wordsOf = (record) => [model.textIn(record), model.photoIn(record)].filter(Boolean);
    model.wordOfPhoto = (id) => photoWords.get(id);

    // Called with all that any device ever commits. A photo's width is its word's number.
    model.observe = (records) => {
        for (const record of records) {
            if (record.purged) purgedRecordIds.add(record.id);
            if (valueOf(record, 'size')) photoWords.set(record.id, `w${valueOf(record, 'size').width}w`);
        }
        for (const record of records)
            for (const word of model.wordsOf(record)) noteStored(words.get(word), record.id);
    };

    // The passcodes of every lock placed on a record or on what its own parent fields lead to.
    model.placedLocks = (records, id) => {
        const chain = new Set();
        for (
            let record = records.get(id);
            record && !chain.has(record);
            record = records.get(valueOf(record, 'parent'))
        ) {
            chain.add(record);
        }
        return [...chain].flatMap((record) => valueOf(record, 'lock') ?? []);
    };

    model.mark = (someWords, flag) => someWords.forEach((word) => (words.get(word)[flag] = true));
    model.assertNoFalseCopies = () => assert.deepEqual(faults, []);
    return model;
}
