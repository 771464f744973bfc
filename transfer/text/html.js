import { Parser } from 'htmlparser2';
import { Refusal } from '../../vault/refusal.js';
import { formatCheckbox } from './checklist.js';
import { createLineWriter } from './line_writer.js';

const createTagSet = (names) => new Set(names.split(' '));
const HIDDEN_TAGS = createTagSet('head script style template');
const PARAGRAPH_TAGS = createTagSet('p h1 h2 h3 h4 h5 h6 blockquote table pre');
const BLOCK_TAGS = createTagSet(
    'div li ul ol tr dl dt dd hr section article header footer main nav aside figure figcaption caption ' +
        'address details summary center form fieldset',
);
// The parser's running time is quadratic in the nesting depth.
const MAX_DEPTH = 5000;
// Without this limit, the output could grow as depth times line count.
const MAX_INDENT_LENGTH = 40;
// Without this limit, each unclosed link would rescan the whole output for its URL.
const MAX_LINK_SEARCH_FRAGMENTS = 20;

// Returns the marker of the next <li> in `list`: a checkbox, a number or a bullet.
function getNextMarker(list, attributes) {
    const { style = '', class: className = '' } = attributes;
    const checkedState =
        /--en-checked:\s*(\w+)/.exec(style)?.[1] ?? attributes['data-checked'] ?? attributes['aria-checked'];
    if (checkedState !== undefined) return formatCheckbox(checkedState === 'true');
    if (list.isChecklist) return formatCheckbox(/(^|[\s-])checked/.test(className));
    return list.isOrdered ? `${list.nextNumber++}. ` : '- ';
}

const createList = (tagName, { style = '', class: className = '', start }) => ({
    isOrdered: tagName === 'ol',
    isChecklist: /--en-todo:\s*true|checklist/.test(style + className),
    nextNumber: Number(start) || 1,
});

// Converts `html` to readable plain text. `replaceElement(tagName, attributes)` may return {text, isBlock,
// onClose} to replace an element and its descendants; `onClose` then receives the text that was dropped.
export function convertHtmlToText(html, replaceElement = () => null) {
    const writer = createLineWriter();
    // One frame per open element. A frame inherits its parent's properties.
    const stack = [{ indent: '', list: {}, row: { cellCount: 0 } }];
    const getFrame = () => stack[stack.length - 1];
    const writeText = (text) => writer.writeText(text, getFrame().indent.slice(0, MAX_INDENT_LENGTH));

    function writeLines(text) {
        text.split(/\r\n?|\n/).forEach((line, index) => {
            if (index > 0) writer.writeLineBreak();
            if (line) writeText(line);
        });
    }

    function writeCollapsed(text) {
        const collapsed = text.replace(/[ \t\r\n\f]+/g, ' ');
        const trimmed = collapsed.replace(/^ | $/g, '');
        if (collapsed.startsWith(' ')) writer.writeSpace();
        if (trimmed) writeText(trimmed);
        if (collapsed.endsWith(' ')) writer.writeSpace();
    }

    function writeBoundary(tagName) {
        const { isInCell, isInListItem } = getFrame();
        if (!PARAGRAPH_TAGS.has(tagName) && !BLOCK_TAGS.has(tagName)) return;
        if (isInCell && !isInListItem) writer.writeSpace();
        else if (PARAGRAPH_TAGS.has(tagName) && !isInListItem) writer.endParagraph();
        else writer.endLine();
    }

    function writeCheckbox({ checked }) {
        const checkbox = formatCheckbox(checked !== undefined && checked !== 'false');
        if (writer.isLineOpen()) writeText(checkbox.trim());
        else writer.setMarker(checkbox);
        writer.writeSpace();
    }

    function writeReplacement({ text, isBlock }) {
        if (isBlock) writer.endLine();
        writeLines(text);
        if (isBlock) writer.endLine();
    }

    function writeLinkUrl({ url, startPosition }) {
        if (/^(#|javascript:|data:|$)/i.test(url)) return;
        const bareUrl = url.replace(/^(https?:\/\/|mailto:|tel:)/i, '').replace(/\/$/, '');
        const searchStart = Math.max(startPosition, writer.getPosition() - MAX_LINK_SEARCH_FRAGMENTS);
        if (writer.getText(searchStart).includes(bareUrl)) return;
        writer.writeSpace();
        writeText(`(${url})`);
    }

    function openElement(tagName, attributes, frame) {
        if (tagName === 'pre' || /-en-codeblock:\s*true/.test(attributes.style ?? ''))
            frame.isPreformatted = true;
        if (tagName === 'table' || frame.isPreformatted) frame.isInCell = false;
        if (tagName === 'li') frame.isInListItem = true;
        writeBoundary(tagName);
        if (tagName === 'br') {
            if (frame.isInCell) writer.writeSpace();
            else writer.writeLineBreak();
        } else if (tagName === 'hr') {
            writeText('---');
        } else if (tagName === 'a') {
            frame.link = { url: attributes.href?.trim() ?? '', startPosition: writer.getPosition() };
        } else if (tagName === 'blockquote') {
            frame.indent += '> ';
        } else if (tagName === 'ul' || tagName === 'ol') {
            frame.list = createList(tagName, attributes);
            // Evernote nests a list as a sibling of its <li>, not as a child.
            if (frame.isBetweenListItems) frame.indent += '  ';
            frame.isBetweenListItems = true;
        } else if (tagName === 'li') {
            writer.setMarker(getNextMarker(frame.list, attributes));
            frame.indent += '  ';
            frame.isBetweenListItems = false;
        } else if (tagName === 'en-todo' || (tagName === 'input' && attributes.type === 'checkbox')) {
            writeCheckbox(attributes);
        } else if (tagName === 'tr') {
            frame.row = { cellCount: 0 };
        } else if (tagName === 'td' || tagName === 'th') {
            writer.writeSpace();
            if (frame.row.cellCount > 0) writeText('|');
            writer.writeSpace();
            frame.row.cellCount++;
            frame.isInCell = true;
        } else if (/^https?:/i.test(attributes.src ?? '')) {
            writeText(attributes.alt ? `${attributes.alt} (${attributes.src})` : `(${attributes.src})`);
        }
    }

    function closeElement(tagName, frame) {
        if (frame.link) writeLinkUrl(frame.link);
        writeBoundary(tagName);
        // The marker of an empty item must not carry over to the next line.
        if (tagName === 'li' || (tagName === 'div' && !frame.isInListItem)) writer.setMarker('');
    }

    const handlers = {
        onopentag(tagName, attributes) {
            if (stack.length > MAX_DEPTH)
                throw new Refusal('corrupt', 'Its formatting is nested too deeply.');
            const frame = { ...getFrame(), link: null, onClose: null };
            stack.push(frame);
            if (frame.droppedText) return;
            const replacement = HIDDEN_TAGS.has(tagName) ? { text: '' } : replaceElement(tagName, attributes);
            if (replacement) {
                frame.droppedText = [];
                frame.onClose = replacement.onClose;
                writeReplacement(replacement);
            } else {
                openElement(tagName, attributes, frame);
            }
        },
        ontext(text) {
            const { droppedText, isPreformatted } = getFrame();
            if (droppedText) droppedText.push(text);
            else if (isPreformatted) writeLines(text);
            else writeCollapsed(text);
        },
        onclosetag(tagName) {
            if (stack.length === 1) return;
            const frame = getFrame();
            if (frame.droppedText) frame.onClose?.(frame.droppedText.join(''));
            else closeElement(tagName, frame);
            stack.pop();
        },
    };
    new Parser(handlers, { recognizeSelfClosing: true, recognizeCDATA: true }).end(html);
    return writer
        .getText()
        .replace(/\u00a0/g, ' ')
        .trimEnd();
}
