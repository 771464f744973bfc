import { PAGE_LENGTH, PAGE_SIZE } from '../limits.js';
import { grouped } from './grouped.js';

// Nearly every pull finds nothing, or an edit or two. Those share a query, within these bounds.
const GLANCE = { length: 16, size: 64 * 1024, atLeast: 0 };
const FULL_PAGE = { length: PAGE_LENGTH, size: PAGE_SIZE, atLeast: 1 };
const GLANCES_AT_ONCE = 200;

const FIELDS = `id, type, parent_id AS "parentId", updated_at AS "updatedAt", deleted_at AS "deletedAt",
    changed_at AS "changedAt", purged, cipher`;

// One statement, so that a page and its space's summary are of the same moment.
const PAGES = `
    SELECT asked.place, spaces.last_changed_at AS last, spaces.summary, spaces.closed, page.*
    FROM unnest($1::text[], $2::bigint[]) WITH ORDINALITY AS asked (space, since, place)
    CROSS JOIN LATERAL (SELECT * FROM spaces WHERE id = asked.space LIMIT 1) AS spaces
    LEFT JOIN LATERAL (
        SELECT ${FIELDS} FROM (
            SELECT *, count(*) OVER so_far AS length, sum(octet_length(cipher)) OVER so_far AS size
            FROM records
            WHERE space = asked.space AND changed_at > asked.since AND changed_at > 0
                AND spaces.last_changed_at > asked.since AND NOT spaces.closed
            WINDOW so_far AS (ORDER BY changed_at ROWS UNBOUNDED PRECEDING)
            ORDER BY changed_at LIMIT $3
        ) AS oldest WHERE coalesce(size, 0) <= $4 OR length <= $5
    ) AS page ON true`;

const RECORDS = `
    SELECT ${FIELDS} FROM (
        SELECT found.*, sum(octet_length(cipher)) OVER before AS size
        FROM unnest($2::uuid[]) AS wanted (id),
            LATERAL (SELECT * FROM records WHERE space = $1 AND id = wanted.id LIMIT 1) AS found
        WINDOW before AS (ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ) AS found WHERE coalesce(size, 0) < ${PAGE_SIZE}`;

async function readPages({ query }, pulls, { length, size, atLeast }) {
    const asked = [pulls.map(({ space }) => space), pulls.map(({ since }) => since ?? 0)];
    const pages = pulls.map(() => ({ records: [], last: null, summary: '0', closed: false }));
    for (const row of await query(PAGES, [...asked, length, size, atLeast])) {
        const { last, summary, closed } = row;
        const page = Object.assign(pages[row.place - 1], { last, summary, closed });
        if (row.id) page.records.push(row);
    }
    for (const page of pages) page.records.sort((a, b) => a.changedAt - b.changedAt);
    return pages;
}

// Gives read({space, since}), which resolves to {records, last, summary, closed}.
export function createReader(database) {
    const glance = grouped(
        (pulls) => readPages(database, pulls, GLANCE),
        () => 1 / GLANCES_AT_ONCE,
    );

    return async (pull) => {
        const page = await glance(pull);
        const reached = page.records.at(-1)?.changedAt ?? pull.since;
        if (page.closed || reached >= page.last) return page;
        return (await readPages(database, [pull], FULL_PAGE))[0];
    };
}

// As many of the records as fit in one answer.
export const readRecords = ({ query }, space, ids) => query(RECORDS, [space, ids]);
