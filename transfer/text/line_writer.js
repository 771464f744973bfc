// Builds plain text with a browser's line-breaking rules. Spaces, list markers and blank lines are pending until
// text follows them.
export function createLineWriter() {
    const output = [];
    let isLineOpen = false;
    let isAfterBlankLine = true;
    let hasPendingBlankLine = false;
    let hasPendingSpace = false;
    let pendingMarker = '';

    function startLine(indent) {
        if (hasPendingBlankLine && !isAfterBlankLine) output.push('\n');
        // A list marker replaces the last indentation level.
        output.push(pendingMarker ? indent.replace(/ {2}$/, '') + pendingMarker : indent);
        isLineOpen = true;
        isAfterBlankLine = false;
        hasPendingBlankLine = false;
        pendingMarker = '';
    }

    function endLine() {
        if (isLineOpen) output.push('\n');
        isLineOpen = false;
        hasPendingSpace = false;
    }

    return {
        endLine,
        isLineOpen: () => isLineOpen,
        getPosition: () => output.length,
        getText: (startPosition = 0) => output.slice(startPosition).join(''),
        writeText(text, indent) {
            if (!isLineOpen) startLine(indent);
            output.push(hasPendingSpace ? ` ${text}` : text);
            hasPendingSpace = false;
        },
        writeSpace() {
            hasPendingSpace = isLineOpen;
        },
        writeLineBreak() {
            if (!isLineOpen) {
                output.push('\n');
                isAfterBlankLine = true;
            }
            endLine();
        },
        setMarker(marker) {
            pendingMarker = marker;
        },
        endParagraph() {
            endLine();
            hasPendingBlankLine = true;
        },
    };
}
