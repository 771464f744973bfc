const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const parseMonthName = (name) => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;

// Returns null for an ambiguous date such as 02/01/2024.
function resolveDayAndMonth(first, second, year) {
    if (Number(first) > 12 || Number(first) === Number(second)) return [year, second, first];
    if (Number(second) > 12) return [year, first, second];
    return null;
}

// `toFields` maps the pattern's groups to [year, month, day].
const DATE_FORMATS = [
    { pattern: /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)/, toFields: (year, month, day) => [year, month, day] },
    { pattern: /^(\d{4})(\d\d)(\d\d)/, toFields: (year, month, day) => [year, month, day] },
    { pattern: /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})/, toFields: resolveDayAndMonth },
    {
        pattern: /^(?:[a-z]+,? )?([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})/i,
        toFields: (month, day, year) => [year, parseMonthName(month), day],
    },
    {
        pattern: /^(?:[a-z]+,? )?(\d\d?)[ -]([a-z]{3,9})\.?,?[ -](\d{4})/i,
        toFields: (day, month, year) => [year, parseMonthName(month), day],
    },
];

const TIME_PATTERN = /^(?:T|,? (?:at )?)(\d\d?):?(\d\d)(?::?(\d\d)(\.\d+)?)?\s?(am|pm)? ?/i;
const ZONE_PATTERN = /^(?:Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;

// Returns {fields: [hour, minute, second, millisecond], zone}, where `zone` is the unparsed rest of `text`.
function parseTimeOfDay(text) {
    const match = TIME_PATTERN.exec(text);
    if (!match) return { fields: [0, 0, 0, 0], zone: text };
    const [clockHour, minute, second, fraction] = match.slice(1, 5).map((group) => Number(group ?? 0));
    const meridiem = match[5]?.toLowerCase();
    const hour = meridiem ? (clockHour % 12) + (meridiem === 'pm' ? 12 : 0) : clockHour;
    const millisecond = Math.min(Math.round(fraction * 1000), 999);
    return { fields: [hour, minute, second, millisecond], zone: text.slice(match[0].length) };
}

function parseZoneOffsetMs(zone) {
    const match = ZONE_PATTERN.exec(zone);
    if (!match) return undefined;
    const [, sign, hours = 0, minutes = 0] = match;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

function toTimestamp([year, month, day], timeText) {
    const { fields: timeFields, zone } = parseTimeOfDay(timeText);
    const [, minute, second] = timeFields;
    const fields = [year, month - 1, day, ...timeFields];
    const utcDate = new Date(Date.UTC(...fields));
    const hasOverflow = utcDate.getUTCMonth() !== month - 1 || utcDate.getUTCDate() !== day;
    if (hasOverflow || minute > 59 || second > 59 || year < 1000) return undefined;
    if (zone === '') return new Date(...fields).getTime();
    const offsetMs = parseZoneOffsetMs(zone);
    return offsetMs === undefined ? undefined : utcDate.getTime() - offsetMs;
}

// Returns epoch milliseconds, or undefined if `value` is invalid or ambiguous. A time with no zone is local.
// Date.parse is not used because it guesses, and guesses differently in each engine.
export function parseDate(value) {
    const text = typeof value === 'string' ? value.trim() : '';
    if (/^\d{13}$/.test(text)) return Number(text);
    if (/^1\d{9}$/.test(text)) return Number(text) * 1000;
    for (const { pattern, toFields } of DATE_FORMATS) {
        const match = pattern.exec(text);
        const fields = match && toFields(...match.slice(1));
        if (fields) return toTimestamp(fields.map(Number), text.slice(match[0].length));
    }
    return undefined;
}

// YYYY-MM-DD in the local time zone.
export function formatLocalDate(time) {
    const date = new Date(time);
    const padNumber = (number) => String(number).padStart(2, '0');
    return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export const formatDueSuffix = (time) => (time ? ` (due ${formatLocalDate(time)})` : '');
