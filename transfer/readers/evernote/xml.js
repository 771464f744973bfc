import { DomUtils, parseDocument } from 'htmlparser2';

export const parseXml = (xml) => parseDocument(xml, { xmlMode: true }).firstChild;
export const getChildren = (element, name) => element?.children.filter((child) => child.name === name) ?? [];
export const getChild = (element, name) => getChildren(element, name)[0];
export const getChildText = (element, name) => DomUtils.textContent(getChild(element, name) ?? []).trim();

// Evernote nests CDATA inside the CDATA of <content>, which is invalid XML, so the content is extracted before
// parsing. Returns {element, content}.
export function parseNoteXml(xml) {
    const opening = /<content[^<>]*>\s*<!\[CDATA\[/.exec(xml);
    const closingIndex = xml.lastIndexOf('</content');
    if (!opening || closingIndex < opening.index) {
        const element = parseXml(xml);
        return { element, content: getChildText(element, 'content') };
    }
    const content = xml.slice(opening.index + opening[0].length, closingIndex).trimEnd();
    return {
        element: parseXml(`${xml.slice(0, opening.index)}<content>${xml.slice(closingIndex)}`),
        content: content.replace(/\]\]>(<!\[CDATA\[|$)/g, ''),
    };
}
