const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const MOST_VERSIONS = 60;
const MOST_CHARACTERS = 2_500_000;

// All of the last hour; then one an hour for a day, one a day for a month, and one a week.
function periodOf({ savedAt }, now) {
    const age = now - savedAt;
    const length = age < HOUR ? 1 : age < DAY ? HOUR : age < 30 * DAY ? DAY : 7 * DAY;
    return `${length}/${Math.floor(savedAt / length)}`;
}

// Takes versions newest first. Each reason is thinned apart, so a plain edit never hides a rescue.
export function thin(versions, now) {
    const periods = new Set();
    let characters = 0;
    return versions
        .filter((version) => {
            const period = `${version.reason}/${periodOf(version, now)}`;
            if (periods.has(period) || characters + version.body.length > MOST_CHARACTERS) return false;
            periods.add(period);
            characters += version.body.length;
            return true;
        })
        .slice(0, MOST_VERSIONS);
}
