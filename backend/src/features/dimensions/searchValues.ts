import type { InputOf } from '@hourwell/api';
import type { searchDimensionValues } from '@hourwell/api/dimensions';
import { type Page, wordsIn } from '@hourwell/domain/input';
import type { DimensionValue } from '@hourwell/domain/organisation';
import type { Bearer } from '../../server';
import { pageActiveValues } from './dimensionRepository';
import { narrowestPrefix, wordsOf } from './searchWords';

const WORDS_LOOKED_UP = 3;

type Found = Page<DimensionValue>;

const reachesFurther = (a: Found, b: Found) =>
  a.next === null || (b.next !== null && (a.items.at(-1)?.code ?? '') > (b.items.at(-1)?.code ?? ''));

/**
 * The index finds one word at a time. The rarest word's page reaches furthest through the codes, so that
 * one is checked for the other words, reading on until there is a match.
 */
export async function searchValues(
  bearer: Bearer,
  { kind, search, cursor }: InputOf<typeof searchDimensionValues>,
): Promise<Found> {
  const sought = wordsIn(search);
  const lookedUp = sought.length > 0 ? sought.slice(-WORDS_LOOKED_UP) : [''];
  const pages = await Promise.all(
    lookedUp.map((word) => pageActiveValues(bearer.db, kind, narrowestPrefix([word]), cursor)),
  );
  const page = pages.reduce((best, other) => (reachesFurther(best, other) ? best : other));

  const items = page.items
    .filter((value) => sought.every((start) => wordsOf(value).some((word) => word.startsWith(start))))
    .map(({ code, name }) => ({ kind, code, name }));
  if (items.length > 0 || page.next === null) return { items, next: page.next };
  return searchValues(bearer, { kind, search, cursor: page.next });
}
