import { sql } from 'kysely';
import * as z from 'zod';
import { text } from '@coffee-guide/domain/common/fields';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@coffee-guide/domain/limits';
import { invalid } from '../http/refusals.js';

const LIMIT_RULE = `A page holds 1–${MAX_PAGE_SIZE} items`;

/** The query string of a paged list. Add filters with `.extend()`. */
export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number(LIMIT_RULE)
    .int(LIMIT_RULE)
    .min(1, LIMIT_RULE)
    .max(MAX_PAGE_SIZE, LIMIT_RULE)
    .optional(),
});

export const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    return z.array(text(300)).length(length).parse(values);
  } catch {
    throw invalid({ cursor: 'Use the `next` of an earlier page' });
  }
}

/**
 * One page of a select as `{items, next}`. `by` lists selected, non-null text columns that
 * together are unique, such as `['reviews.createdAt', 'reviews.id']`.
 */
export async function pageOf(
  select,
  { by, direction = 'desc', cursor, limit = DEFAULT_PAGE_SIZE },
) {
  let query = by.reduce((sorted, column) => sorted.orderBy(column, direction), select);
  if (cursor) {
    query = query.where(
      sql`(${sql.join(by.map((column) => sql.ref(column)))})`,
      direction === 'desc' ? '<' : '>',
      sql`(${sql.join(decodeCursor(cursor, by.length))})`,
    );
  }
  const rows = await query.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const lastValues = () => by.map((column) => items.at(-1)[column.split('.').at(-1)]);
  return { items, next: rows.length > limit ? encodeCursor(lastValues()) : null };
}
