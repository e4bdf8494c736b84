import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

export const PAGE_SIZE = 20;

/** Epoch milliseconds and a row id. */
const CURSOR = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const pageQuerySchema = z.object({ cursor: z.string().regex(CURSOR).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The keyset condition of a list that is ordered by `time` and `id`, both descending. */
export function createCursorCondition(
  time: SQLWrapper,
  id: SQLWrapper,
  cursor: string | undefined,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [epochMs, lastId] = cursor.split('_');
  const lastTime = new Date(Number(epochMs)).toISOString();
  return sql`(${time}, ${id}) < (${lastTime}::timestamptz, ${lastId}::uuid)`;
}

/** `rows` comes from a query limited to `PAGE_SIZE + 1`; the extra row signals another page. */
export function buildPage<Row, Item>(
  rows: Row[],
  getSortKey: (row: Row) => [time: Date, id: string],
  toItem: (row: Row) => Item,
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE).map(toItem);
  const lastRow = rows[PAGE_SIZE - 1];
  if (rows.length <= PAGE_SIZE || lastRow === undefined) return { items, nextCursor: null };
  const [time, id] = getSortKey(lastRow);
  return { items, nextCursor: `${time.getTime()}_${id}` };
}
