import type { InputOf } from '@hourwell/api';
import type { searchDimensionValues } from '@hourwell/api/dimensions';
import type { Page } from '@hourwell/domain/input';
import type { DimensionValue } from '@hourwell/domain/organisation';
import type { Context } from '../../server';
import { pageActiveValues } from './dimensionRepository';
import { narrowestPrefix, searchWords, wordsOf } from './searchWords';

/** The index finds one word; the others are checked here, reading on until a page has a match. */
export async function searchValues(
  ctx: Context,
  { kind, search, cursor }: InputOf<typeof searchDimensionValues>,
): Promise<Page<DimensionValue>> {
  const sought = searchWords(search);
  const page = await pageActiveValues(ctx.db, kind, narrowestPrefix(sought), cursor);
  const items = page.items
    .filter((value) => sought.every((start) => wordsOf(value).some((word) => word.startsWith(start))))
    .map(({ code, name }) => ({ kind, code, name }));
  if (items.length > 0 || page.next === null) return { items, next: page.next };
  return searchValues(ctx, { kind, search, cursor: page.next });
}
