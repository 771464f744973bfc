import { coerceArray, coerceString } from './json.js';

const NO_BREAK_SPACE = '\u00a0';
const MAX_INDENT = 20;

const TAGS_BY_NODE_TYPE = new Map([
    ['heading', 'h1'],
    ['quote', 'blockquote'],
    ['code', 'pre'],
    ['table', 'table'],
    ['tablerow', 'tr'],
    ['tablecell', 'td'],
    ['mark', 'span'],
    ['overflow', 'span'],
]);

const escapeHtml = (value) =>
    coerceString(value).replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);

// Converts a Lexical editor tree (a Standard Notes "Super" note) to HTML, for convertHtmlToText to lay out.
export function convertLexicalToHtml(node, parent) {
    const children = coerceArray(node.children);
    const innerHtml = children.map((child) => convertLexicalToHtml(child, node)).join('');
    switch (node.type) {
        case 'linebreak':
            return '<br/>';
        case 'horizontalrule':
            return '<hr/>';
        case 'link':
        case 'autolink':
            return `<a href="${escapeHtml(node.url)}">${innerHtml}</a>`;
        case 'list':
            if (node.listType !== 'number') return `<ul>${innerHtml}</ul>`;
            return `<ol start="${escapeHtml(node.start)}">${innerHtml}</ol>`;
        case 'listitem':
            if (children[0]?.type === 'list') return innerHtml;
            if (parent?.listType !== 'check') return `<li>${innerHtml}</li>`;
            return `<li data-checked="${node.checked === true}">${innerHtml}</li>`;
        case 'snfile':
            return `<sn-file uuid="${escapeHtml(node.fileUuid)}"/>`;
        case 'snbubble':
            return `<sn-link uuid="${escapeHtml(node.itemUuid)}"/>`;
    }
    if (node.src)
        return `<img src="${escapeHtml(node.src)}" alt="${escapeHtml(node.fileName ?? node.alt)}"/>`;
    // Lexical preserves whitespace, which HTML would collapse.
    if (node.text !== undefined)
        return escapeHtml(node.text).replace(/\t/g, '    ').replace(/ /g, NO_BREAK_SPACE);
    const tagName = TAGS_BY_NODE_TYPE.get(node.type) ?? 'div';
    const indentLevel = node.type === 'paragraph' && innerHtml ? Math.min(node.indent ?? 0, MAX_INDENT) : 0;
    return `<${tagName}>${NO_BREAK_SPACE.repeat(2 * indentLevel)}${innerHtml || '<br/>'}</${tagName}>`;
}
