import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { DomUtils } from 'htmlparser2';
import { Refusal } from '../../../vault/refusal.js';
import { decodeBase64Chunks } from '../../input/base64.js';
import { createTooLargeError, decodeUtf8 } from '../../input/bytes.js';
import { getStem } from '../../input/paths.js';
import { createRangeReader } from '../../input/range_reader.js';
import { parseDate } from '../../text/dates.js';
import { joinParagraphs } from '../../text/lines.js';
import { getAttachmentName, isAvailableImage } from '../attachments.js';
import {
    createParsedFolder,
    createParsedNote,
    createParseError,
    MAX_NOTE_SOURCE_SIZE,
} from '../parse_results.js';
import { convertContent } from './content.js';
import { splitNotes } from './split_notes.js';
import { getChild, getChildren, getChildText, parseNoteXml, parseXml } from './xml.js';

// Decodes attachments on demand from their byte ranges in the ENEX `file`. Hashing has its own range reader, so
// that neither reader seeks backward inside an archive.
function createResourceDecoder(file, codec) {
    const contentReader = createRangeReader(file);
    const hashReader = createRangeReader(file);
    const decodeRange = (reader, { start, end }) => decodeBase64Chunks(reader.readRange(start, end), codec);
    return {
        openFile: (range) => ({
            size: ((range.end - range.start) * 3) / 4,
            index: file.index,
            range,
            readChunks: () => decodeRange(contentReader, range),
        }),
        // ENML refers to an image by its MD5, and <resource> elements come in any order.
        async findByMd5(images, expectedHash) {
            for (const image of images) {
                const hash = md5.create();
                for await (const chunk of decodeRange(hashReader, image.file.range)) hash.update(chunk);
                if (bytesToHex(hash.digest()) === expectedHash) return image;
            }
            return null;
        },
        close: () => Promise.all([contentReader.close(), hashReader.close()]),
    };
}

function readResources(noteElement, dataRanges, decoder) {
    const dataParents = DomUtils.getElementsByTagName('data', noteElement).map((data) => data.parent);
    return getChildren(noteElement, 'resource').map((resource) => {
        const range = dataRanges[dataParents.indexOf(resource)];
        const mime = getChildText(resource, 'mime');
        const fileName = getChildText(getChild(resource, 'resource-attributes'), 'file-name');
        const file = range && range.end > range.start ? decoder.openFile(range) : undefined;
        return { name: getAttachmentName(fileName, mime), mime, file };
    });
}

const listDateWarnings = (dates) =>
    dates
        .filter((date) => date && parseDate(date) === undefined)
        .map((date) => `Its date “${date.slice(0, 40)}” is not a real date, and was not kept.`);

function parseNote({ xml, dataRanges, isOversized }, { parent, decoder, codec }) {
    if (isOversized) throw createTooLargeError(MAX_NOTE_SOURCE_SIZE);
    const { element, content } = parseNoteXml(decodeUtf8(xml));
    const { text, inlineAttachments, firstImageHash } = convertContent(content, element, codec);
    const resources = readResources(element, dataRanges, decoder);
    const sourceUrl = getChildText(getChild(element, 'note-attributes'), 'source-url');
    const created = getChildText(element, 'created');
    const updated = getChildText(element, 'updated');

    async function findFirstImage() {
        if (!firstImageHash) return inlineAttachments.find(isAvailableImage);
        const images = resources.filter(isAvailableImage);
        return images.length > 1 ? decoder.findByMd5(images, firstImageHash) : images[0];
    }

    return createParsedNote({
        format: 'Evernote',
        parent,
        title: getChildText(element, 'title'),
        body: joinParagraphs(text, sourceUrl && `Source: ${sourceUrl}`),
        tags: getChildren(element, 'tag').map((tag) => DomUtils.textContent(tag)),
        attachments: [...resources, ...inlineAttachments],
        findFirstImage,
        createdAt: parseDate(created),
        editedAt: parseDate(updated),
        warnings: listDateWarnings([created, updated]),
    });
}

const recoverTitle = (xml, codec) => getChildText(parseXml(codec.fromUtf8(xml.subarray(0, 1024))), 'title');

async function createTruncatedError(file, noteCount) {
    if (noteCount > 0) {
        const message = `It is cut off after note ${noteCount}. Export it again to get the rest.`;
        return new Refusal('truncated', message);
    }
    const { value: firstChunk } = await file.readChunks().next();
    // An ENEX file starts with ASCII, so decodeUtf8 throws only for another encoding.
    if (firstChunk && !decodeUtf8(firstChunk.subarray(0, 4)).trim().startsWith('<')) {
        return new Refusal('unknown_format', 'It is not an Evernote export.');
    }
    return new Refusal('truncated', 'It is cut off before the end of its first note. Export it again.');
}

export async function* readEvernote(file, { codec }) {
    const parent = createParsedFolder({ title: getStem(file.path) });
    const decoder = createResourceDecoder(file, codec);
    let noteCount = 0;

    function tryParseNote(rawNote) {
        try {
            return parseNote(rawNote, { parent, decoder, codec });
        } catch (error) {
            const name = recoverTitle(rawNote.xml, codec) || `Note ${noteCount} of ${file.path}`;
            return createParseError(name, error);
        }
    }

    try {
        for await (const rawNote of splitNotes(file)) {
            if (rawNote.isTruncated) throw await createTruncatedError(file, noteCount);
            noteCount++;
            yield tryParseNote(rawNote);
        }
        if (noteCount === 0) throw new Refusal('empty', 'It is an Evernote export with no notes in it.');
    } catch (error) {
        yield createParseError(file.path, error);
    } finally {
        await decoder.close();
    }
}
