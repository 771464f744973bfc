import { createElement } from 'react';
import Icon from '../../../components/icon.js';

// A DOM implementation of the SwiftUI views and modifiers that ios_layouts.js uses.

const ICONS_BY_SYMBOL = {
    'folder.fill': 'folder',
    'doc.text': 'text-box-outline',
    checklist: 'format-list-checks',
    'lock.fill': 'lock',
    'star.fill': 'star',
};
const TEXT_SIZES = { title3: 20, subheadline: 15, footnote: 13 };
const STACK_STYLE = { display: 'flex', justifyContent: 'center' };

const getLinkProps = (url) => ({ role: 'link', tabIndex: 0, 'data-url': url, style: { cursor: 'pointer' } });
const getBackgroundProps = (background) => ({ style: { background } });

const MODIFIERS = {
    accessibilityHidden: () => ({ 'aria-hidden': true }),
    background: getBackgroundProps,
    containerBackground: getBackgroundProps,
    cornerRadius: (borderRadius) => ({ style: { borderRadius } }),
    font: ({ textStyle, weight }) => ({
        style: { font: `${TEXT_SIZES[textStyle]}px ${weight === 'bold' ? 'InterBold' : 'Inter'}` },
    }),
    foregroundStyle: (color) => ({ style: { color } }),
    frame: ({ width }) => ({ style: width ? { width, flexShrink: 0 } : { flex: 1, alignSelf: 'stretch' } }),
    lineLimit: (lineCount) => ({
        style: {
            display: '-webkit-box',
            WebkitBoxOrient: 'vertical',
            WebkitLineClamp: lineCount,
            overflow: 'hidden',
        },
    }),
    padding: ({ all, horizontal }) => ({ style: { padding: all ?? `0 ${horizontal}px` } }),
    privacySensitive: () => ({}),
    widgetURL: getLinkProps,
};

function renderBox(style, { modifiers = [], children }) {
    const styles = [{ minWidth: 0 }, style, ...modifiers.map((modifier) => modifier.style)];
    const props = Object.assign({}, ...modifiers, { style: Object.assign(...styles) });
    return createElement('div', props, ...[children].flat(2));
}

const VIEWS = {
    HStack: (props) => renderBox({ ...STACK_STYLE, alignItems: 'center', gap: props.spacing }, props),
    VStack: (props) => {
        const alignItems = props.alignment === 'leading' ? 'flex-start' : 'center';
        return renderBox(
            { ...STACK_STYLE, flexDirection: 'column', alignSelf: 'stretch', alignItems, gap: props.spacing },
            props,
        );
    },
    Spacer: (props) => renderBox({ flex: 1 }, props),
    Text: (props) =>
        renderBox(
            { overflowWrap: 'anywhere' },
            { ...props, modifiers: [...props.modifiers, { dir: 'auto' }] },
        ),
    Image: ({ systemName, size, color, modifiers }) =>
        renderBox(STACK_STYLE, {
            modifiers,
            children: <Icon name={ICONS_BY_SYMBOL[systemName]} size={size * 1.25} color={color} />,
        }),
    Link: ({ destination, modifiers, children }) =>
        renderBox(STACK_STYLE, { modifiers: [...modifiers, getLinkProps(destination)], children }),
};

const renderView = (view, props) => view(props);
const RUNTIME = {
    ...VIEWS,
    ...MODIFIERS,
    _jsx: renderView,
    _jsxs: renderView,
    _jsxDEV: renderView,
    _jsxFileName: 'widget',
};

// Babel turns a layout into `source` text, which the widget extension evaluates in the same way.
export const compileLayout = (source) =>
    new Function(...Object.keys(RUNTIME), `return ${source}`)(...Object.values(RUNTIME));
