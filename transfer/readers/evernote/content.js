import { createMemoryFile } from '../../input/bytes.js';
import { formatCheckbox } from '../../text/checklist.js';
import { formatDueSuffix, parseDate } from '../../text/dates.js';
import { convertHtmlToText } from '../../text/html.js';
import { joinParagraphs } from '../../text/lines.js';
import { extractDataUrl, isImage } from '../attachments.js';
import { getChildren, getChildText } from './xml.js';

function compareBySortKey(left, right) {
    if (left.sortKey === right.sortKey) return 0;
    return left.sortKey < right.sortKey ? -1 : 1;
}

function readTasks(noteElement) {
    const tasks = getChildren(noteElement, 'task').map((task) => ({
        groupId: getChildText(task, 'taskGroupNoteLevelID'),
        sortKey: getChildText(task, 'sortWeight'),
        line:
            formatCheckbox(getChildText(task, 'taskStatus') === 'completed') +
            getChildText(task, 'title') +
            formatDueSuffix(parseDate(getChildText(task, 'dueDate'))),
    }));
    return tasks.sort(compareBySortKey);
}

const formatTasks = (tasks) => tasks.map(({ line }) => line).join('\n');

// Converts the ENML in `content` to text, with the tasks of `noteElement` at their placeholders.
// Returns {text, inlineAttachments, firstImageHash}.
export function convertContent(content, noteElement, codec) {
    const inlineAttachments = [];
    let remainingTasks = readTasks(noteElement);
    let firstImageHash = null;

    function replaceEncryptedBlock({ hint }) {
        const attachment = { name: 'Encrypted text.txt', reason: 'encrypted by Evernote' };
        inlineAttachments.push(attachment);
        return {
            text: hint ? `[Encrypted text. Hint: ${hint}]` : '[Encrypted text]',
            onClose(ciphertext) {
                attachment.file = createMemoryFile(codec.toUtf8(ciphertext));
            },
        };
    }

    function replaceTaskPlaceholder(style) {
        const groupId = /--en-id:\s*([\w-]+)/.exec(style)?.[1];
        const tasks = remainingTasks.filter((task) => task.groupId === groupId);
        remainingTasks = remainingTasks.filter((task) => task.groupId !== groupId);
        return { text: formatTasks(tasks), isBlock: true };
    }

    const text = convertHtmlToText(content, (tagName, attributes) => {
        const { style = '', type: mime, hash } = attributes;
        if (tagName === 'en-media' && isImage({ mime }) && !inlineAttachments.some(isImage)) {
            firstImageHash ??= hash?.toLowerCase();
        }
        if (tagName === 'en-crypt') return replaceEncryptedBlock(attributes);
        if (/--en-task-group:\s*true/.test(style)) return replaceTaskPlaceholder(style);
        return extractDataUrl(attributes, inlineAttachments, codec);
    });
    return { text: joinParagraphs(text, formatTasks(remainingTasks)), inlineAttachments, firstImageHash };
}
