import { applyChange, computeChange } from './text_change.js';

const PAUSE_MS = 1000;
const KEYSTROKES_PER_STEP = 60;
const MAX_STEPS = 500;
const MAX_TOTAL_LENGTH = 8_000_000;

// A slice keeps the whole text that it was cut from in memory. A copy does not.
const detached = (change) => JSON.parse(JSON.stringify(change));
const reversed = (step) => ({ ...step, removed: step.inserted, inserted: step.removed });
const lengthOf = (step) => step.removed.length + step.inserted.length;

// A run of typing, or of deleting, is one step. A keystroke only notes the newest text; the difference
// is worked out once, when the run ends.
export function createUndoHistory(now = Date.now) {
    let past = [];
    let future = [];
    let run = null;

    function endRun() {
        if (run && run.before !== run.after) {
            const { field, before, after, selection } = run;
            // Next to repeated characters, only the selection tells where the edit was made.
            const maxStart =
                selection && Math.min(selection.start, selection.end + after.length - before.length);
            past.push({ field, ...detached(computeChange(before, after, maxStart)) });
            let totalLength = past.reduce((sum, step) => sum + lengthOf(step), 0);
            while (past.length > MAX_STEPS || (past.length > 1 && totalLength > MAX_TOTAL_LENGTH)) {
                totalLength -= lengthOf(past.shift());
            }
        }
        run = null;
    }

    // `selection` is the {start, end} range in `before`, if it is known.
    function recordEdit(field, before, after, selection) {
        const lengthDelta = after.length - before.length;
        const isSameRun =
            run?.field === field &&
            run.lengthDelta === lengthDelta &&
            Math.abs(lengthDelta) === 1 &&
            run.keystrokes < KEYSTROKES_PER_STEP &&
            now() - run.at < PAUSE_MS;
        if (!isSameRun) {
            endRun();
            run = { field, before, selection, lengthDelta, keystrokes: 0 };
        }
        Object.assign(run, { after, at: now(), keystrokes: run.keystrokes + 1 });
        future = [];
    }

    function travel(from, to, texts) {
        endRun();
        if (from.length === 0) return null;
        const step = reversed(from.pop());
        to.push(step);
        const text = applyChange(texts[step.field], step);
        return { field: step.field, text, caret: step.start + step.inserted.length };
    }

    // Steps no longer fit a text that someone else has changed.
    function forget(field) {
        endRun();
        past = past.filter((step) => step.field !== field);
        future = future.filter((step) => step.field !== field);
    }

    return {
        recordEdit,
        forget,
        undo: (texts) => travel(past, future, texts),
        redo: (texts) => travel(future, past, texts),
        canUndo: () => run !== null || past.length > 0,
        canRedo: () => future.length > 0,
    };
}
