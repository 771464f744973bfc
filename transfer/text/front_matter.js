import { isMap, isScalar, parseDocument } from 'yaml';

const FRONT_MATTER_BLOCK = /^---[ \t]*\n((?:[^\n]*\n)*?)(?:---|\.\.\.)[ \t]*(?:\n|$)/;
// A longer block between two horizontal rules is treated as body text.
const MAX_BLOCK_LENGTH = 32 * 1024;

// toJS throws on an unresolved alias or excessive alias expansion.
function convertNode(node, document) {
    try {
        return node?.toJS(document) ?? '';
    } catch {
        return undefined;
    }
}

// Splits Markdown `text` into {block, body, isValid, fields: [{key, value, sourceText}]}. Scalars stay strings,
// so that `title: 001` keeps its zeros.
export function parseFrontMatter(text) {
    const emptyResult = { block: '', body: text, isValid: true, fields: [] };
    const match = FRONT_MATTER_BLOCK.exec(text.slice(0, MAX_BLOCK_LENGTH));
    if (!match) return emptyResult;
    const [block, yaml] = match;
    const document = parseDocument(yaml, { schema: 'failsafe', prettyErrors: false, logLevel: 'silent' });
    if (!isMap(document.contents)) return emptyResult;
    const pairs = document.contents.items.filter((pair) => isScalar(pair.key));
    const offsets = pairs.map((pair, index) => (index === 0 ? 0 : pair.key.range[0]));
    return {
        block,
        body: text.slice(block.length),
        isValid: document.errors.length === 0 && pairs.length === document.contents.items.length,
        fields: pairs.map((pair, index) => ({
            key: String(pair.key.value).toLowerCase(),
            value: convertNode(pair.value, document),
            sourceText: yaml.slice(offsets[index], offsets[index + 1]),
        })),
    };
}
