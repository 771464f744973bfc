const BASE_WIDTH = 248;
const MARGIN = 8;
const VERTICAL_PADDING = 16;
const MIN_ITEM_HEIGHT = 46;
const LABEL_HEIGHT = 30;

// Returns the menu's position and size styles: below `anchor` if it fits, else above it, else at the bottom of
// the screen. A button anchor has a width and aligns the right edges; a pointer anchor sets the left edge.
export function getMenuFrame({ anchor, itemCount, screen, insets }) {
    const width = Math.min(BASE_WIDTH * Math.max(1, screen.fontScale * 0.7), screen.width - 2 * MARGIN);
    const preferredLeft = anchor.width ? anchor.x + anchor.width - width : anchor.x;
    const left = Math.max(
        insets.left + MARGIN,
        Math.min(preferredLeft, screen.width - insets.right - width - MARGIN),
    );

    const itemHeight = Math.max(MIN_ITEM_HEIGHT, LABEL_HEIGHT * screen.fontScale);
    const estimatedHeight = itemCount * itemHeight + VERTICAL_PADDING;
    const minY = insets.top + MARGIN;
    const maxY = screen.height - insets.bottom - MARGIN;

    const top = Math.max(anchor.y + (anchor.height ?? 0), minY);
    if (top + estimatedHeight <= maxY) return { width, left, top, maxHeight: maxY - top };

    const fitsAbove = anchor.y - MARGIN - estimatedHeight >= minY;
    const bottomY = fitsAbove ? anchor.y - MARGIN : maxY;
    return { width, left, bottom: screen.height - bottomY, maxHeight: bottomY - minY };
}
