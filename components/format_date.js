// Building a formatter is slow, so each is made once, when first needed.
function formatter(options) {
    let format;
    return (date) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(date);
}

const clock = formatter({ hour: 'numeric', minute: '2-digit' });
const day = formatter({ month: 'short', day: 'numeric' });
const dayAndYear = formatter({ month: 'short', day: 'numeric', year: 'numeric' });

const isSameDay = (a, b) =>
    a.getDate() === b.getDate() && a.getMonth() === b.getMonth() && a.getFullYear() === b.getFullYear();

// "9:41 AM" today, then "Yesterday", "Jan 6" and "Dec 28, 2026".
export function formatDate(time, now = new Date()) {
    const date = new Date(time);
    if (isSameDay(date, now)) return clock(date);
    if (isSameDay(date, new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1))) return 'Yesterday';
    return date.getFullYear() === now.getFullYear() ? day(date) : dayAndYear(date);
}

// The same, always with the time: "Yesterday, 9:41 AM".
export function formatDateTime(time, now = new Date()) {
    const date = new Date(time);
    return isSameDay(date, now) ? clock(date) : `${formatDate(date, now)}, ${clock(date)}`;
}
