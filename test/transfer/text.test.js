import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDate } from '../../transfer/text/dates.js';
import { convertHtmlToText } from '../../transfer/text/html.js';

function assertParsedDates(cases) {
    for (const [text, expected] of Object.entries(cases)) assert.equal(parseDate(text), expected, text);
}

test('a date without a zone is parsed as local time', () => {
    const getLocalTime = (...fields) => new Date(...fields).getTime();
    assertParsedDates({
        '2017-01-02': getLocalTime(2017, 0, 2),
        '28/09/2021 20:57': getLocalTime(2021, 8, 28, 20, 57),
        '09-28-2021 12:05 AM': getLocalTime(2021, 8, 28, 0, 5),
        'Monday, March 4th 2024, 1:02:03 pm': getLocalTime(2024, 2, 4, 13, 2, 3),
    });
});

test('a date with a zone is converted to UTC', () => {
    assertParsedDates({
        '2019-05-01 16:54:00Z': Date.UTC(2019, 4, 1, 16, 54),
        '2019-05-01T16:54:00.250-03:30': Date.UTC(2019, 4, 1, 20, 24, 0, 250),
        'Wed, 01 May 2019 16:54:00 GMT': Date.UTC(2019, 4, 1, 16, 54),
    });
});

test('an invalid or ambiguous date is not parsed', () => {
    for (const text of ['2023-02-29', '2023-01-01T25:00', '02/01/2024', '2023-01-01 soon', '{{date}}']) {
        assert.equal(parseDate(text), undefined, text);
    }
});

const HTML_CASES = [
    ['collapses whitespace', '<div>a  <b>b</b>\n c</div><div><br/></div><div>d<br/></div>', 'a b c\n\nd'],
    ['separates paragraphs', '<h1>Title</h1><p>One</p><p>Two</p>', 'Title\n\nOne\n\nTwo'],
    ['appends link URLs', '<a href="https://example.org/a">words</a>', 'words (https://example.org/a)'],
    ['does not repeat a visible URL', '<a href="https://example.org/">example.org</a>', 'example.org'],
    ['indents lists', '<ol><li>A<br>b<ul><li>C</li></ul></li><li>D</li></ol>', '1. A\n  b\n  - C\n2. D'],
    ['separates table cells', '<table><tr><td><p>a</p><td><td>c</tr><tr><th>d</table>', 'a | | c\nd'],
    ['preserves code indentation', '<pre>if x:\n    y</pre>', 'if x:\n    y'],
    ['prefixes quotations', '<blockquote>Said<br>twice</blockquote>', '> Said\n> twice'],
    ['limits indentation', `${'<blockquote>'.repeat(100)}Deep`, `${'> '.repeat(20)}Deep`],
    ['drops scripts and styles', '<style>p {}</style><script>run()</script>Text', 'Text'],
    ['decodes entities', '&lt;b&gt;&nbsp;&#x1F600;', '<b> 😀'],
];

for (const [behavior, html, expected] of HTML_CASES) {
    test(`convertHtmlToText ${behavior}`, () => assert.equal(convertHtmlToText(html), expected));
}
