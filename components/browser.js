import { Platform } from 'react-native';

// Keys, pointers and focus need the page itself, which React Native does not wrap.
export const inBrowser = Platform.OS === 'web';

// Listens on the way down, since text fields and buttons stop events from bubbling.
export function listen(target, type, listener) {
    target.addEventListener(type, listener, true);
    return () => target.removeEventListener(type, listener, true);
}

// Letting go of the mouse after a swipe or a drag also clicks what it started on.
export function swallowClick() {
    if (!inBrowser) return;
    const stops = [
        listen(window, 'click', (event) => event.stopPropagation()),
        ...['click', 'pointerdown', 'keydown'].map((type) =>
            listen(window, type, () => stops.forEach((stop) => stop())),
        ),
    ];
}

export const focusablesIn = (element) =>
    [...element.querySelectorAll('input, textarea, button, a[href], [tabindex]')].filter(
        (each) => each.tabIndex >= 0 && !each.disabled,
    );

// Moves the focus one control on or back within an element, around its ends.
export function stepFocus(element, step) {
    const controls = focusablesIn(element);
    const index = controls.indexOf(document.activeElement);
    controls.at(index < 0 ? Math.min(step, 0) : (index + step) % controls.length)?.focus();
}

// An `onPointerEnter` handler. react-native-web does not forward the `title` attribute.
export function showLabelTooltip({ currentTarget }) {
    if (inBrowser) currentTarget.title = currentTarget.ariaLabel ?? '';
}
