const MOST_SINGLE_UPDATES = 40;

// A sorted list of rows that follows a few changes without sorting again. It works only when it is read.
export function createListing({ candidates, belongs, compare }) {
    const changed = new Set();
    let rows = null;
    let ids = null;

    function placeFor(row) {
        let [low, high] = [0, rows.length];
        while (low < high) {
            const middle = (low + high) >> 1;
            if (compare(rows[middle], row) < 0) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    function takeInChanges() {
        const moving = [...changed];
        const places = moving.map((row) => rows.indexOf(row));
        const length = rows.length;
        for (const place of [...places].sort((one, other) => other - one))
            if (place >= 0) rows.splice(place, 1);
        const staying = moving.filter(belongs);
        for (const row of staying) rows.splice(placeFor(row), 0, row);
        const isUnmoved = (row) => rows[places[moving.indexOf(row)]] === row;
        if (rows.length !== length || !staying.every(isUnmoved)) ids = null;
        changed.clear();
    }

    function current() {
        rows ??= [...candidates()].filter(belongs).sort(compare);
        if (changed.size > 0) takeInChanges();
        return rows;
    }

    return {
        rows: current,
        ids() {
            const sorted = current();
            return (ids ??= sorted.map((row) => row.id));
        },
        touch(row) {
            if (rows && changed.add(row).size > MOST_SINGLE_UPDATES) {
                rows = ids = null;
                changed.clear();
            }
        },
    };
}
