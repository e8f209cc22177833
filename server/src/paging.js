import { PAGE_LENGTH } from '@hereabouts/core/limits';

/** Cuts a page from rows that were fetched with one to spare, which tells whether another page follows. */
export const pageOf = (rows) => ({ items: rows.slice(0, PAGE_LENGTH), hasMore: rows.length > PAGE_LENGTH });
