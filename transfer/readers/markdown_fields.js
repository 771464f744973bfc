import { parseOriginField } from '../export/markdown_format.js';
import { parseDate } from '../text/dates.js';
import { coerceString } from '../text/json.js';

// Each parser returns undefined for a value that it cannot represent.

const parseString = (value) => (typeof value === 'string' ? value : undefined);

function parseBoolean(value) {
    if (/^(true|yes)$/i.test(coerceString(value))) return true;
    if (/^(false|no)$/i.test(coerceString(value))) return false;
    return undefined;
}

function parseTags(value) {
    const tags = typeof value === 'string' ? value.split(',') : value;
    return Array.isArray(tags) && tags.every((tag) => typeof tag === 'string') ? tags : undefined;
}

// The keys that Joplin, Notesnook, Obsidian and Notable write.
const COMMON_MAPPINGS = [
    { key: /^title$/, name: 'title', parse: parseString },
    {
        key: /^(created([ _-]?(at|time|date))?|(date|creation)[ _-]?(created|date)|date)$/,
        name: 'createdAt',
        parse: parseDate,
    },
    {
        key: /^((updated|modified)([ _-]?(at|time|date))?|(date|last)[ _-]?(modified|updated))$/,
        name: 'editedAt',
        parse: parseDate,
    },
    { key: /^tags?$/, name: 'tags', parse: parseTags },
    { key: /^(favou?rited?|starred)$/, name: 'favorite', parse: parseBoolean },
    { key: /^pinned$/, name: 'pinned', parse: parseBoolean },
    { key: /^completed\?$/, name: 'completed', parse: parseBoolean },
];

// Other apps give `locked` and `photo` different meanings, so these apply only to a Foldaway export.
const FOLDAWAY_MAPPINGS = [
    ...COMMON_MAPPINGS,
    { key: /^foldaway$/, name: 'origin', parse: (value) => parseOriginField(coerceString(value)) },
    { key: /^locked$/, name: 'locked', parse: parseBoolean },
    { key: /^photo$/, name: 'photoName', parse: parseString },
];

// Maps front matter `fields` to note properties. Returns {values, unmappedText, warnings}, where `unmappedText`
// is the source of the fields that must stay in the body.
export function mapFields(fields) {
    const mappings = fields.some(({ key }) => key === 'foldaway') ? FOLDAWAY_MAPPINGS : COMMON_MAPPINGS;
    const values = {};
    const warnings = [];
    let unmappedText = '';
    for (const field of fields) {
        const mapping = mappings.find(({ key }) => key.test(field.key));
        const value = mapping?.parse(field.value);
        if (value !== undefined && !(mapping.name in values)) values[mapping.name] = value;
        else unmappedText += field.sourceText;
        if (mapping?.parse === parseDate && field.value && value === undefined) {
            warnings.push(`Its “${field.key}” date is unclear or impossible, so it stays in the text.`);
        }
    }
    return { values, unmappedText: unmappedText.trimEnd(), warnings };
}
