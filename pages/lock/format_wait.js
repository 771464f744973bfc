// "30 s", "1 min 5 s", "2 h 8 min": the two largest units.
export function formatWait(seconds) {
    const amounts = [
        [Math.floor(seconds / 3600), 'h'],
        [Math.floor(seconds / 60) % 60, 'min'],
        [seconds % 60, 's'],
    ];
    if (seconds <= 60) return `${seconds} s`;
    return (seconds < 3600 ? amounts.slice(1) : amounts.slice(0, 2)).flat().join(' ');
}
