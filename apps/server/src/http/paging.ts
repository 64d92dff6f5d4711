import type { Page } from '@fam/domain/api/endpoint';
import { Refusal } from '@fam/domain/refusal';
import { z } from 'zod';

export const encodeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that a cursor stands for; undefined for the first page. */
export function decodeCursor<T>(cursor: string | undefined, position: z.ZodType<T>): T | undefined {
  if (cursor === undefined) return undefined;
  try {
    // Positions come from stored text, which has no NUL, and PostgreSQL fails on one.
    const withoutNul = (_: string, value: unknown) =>
      typeof value === 'string' ? value.replaceAll('\0', '') : value;
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString(), withoutNul));
  } catch {
    throw new Refusal('invalid', 'This cursor is not from this list. Start again without it.', {
      field: 'cursor',
    });
  }
}

/** For lists that run from the latest `seq` down: rows below the result come next. */
export const seqBefore = (cursor: string | undefined) =>
  decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;

/** Makes a page of `rows`, which were fetched with `limit + 1` to learn whether more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  positionOf: (row: Row) => unknown,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? encodeCursor(positionOf(last)) : null,
  };
}
