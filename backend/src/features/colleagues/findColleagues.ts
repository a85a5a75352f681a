import type { InputOf } from '@hourwell/api';
import type { listColleagues } from '@hourwell/api/colleagues';
import type { Colleague } from '@hourwell/domain/colleagues';
import type { Page } from '@hourwell/domain/input';
import type { Context, Database } from '../../server';
import { nameSearch } from './listIndex';
import { listDueUserIds, pageListed } from './presenceRepository';
import { PEOPLE_AT_ONCE, refreshPresence } from './refreshPresence';

type Input = InputOf<typeof listColleagues>;

/** Reads on until a page has a match. */
async function readPage(db: Database, input: Input): Promise<Page<Colleague>> {
  const { term, matches } = nameSearch(input.search);
  const { items: found, next } = await pageListed(db, term, input.status, input.cursor);
  const items = found.flatMap(({ shown }) => (shown && matches(shown.name) ? [shown] : []));
  return items.length > 0 || next === null ? { items, next } : readPage(db, { ...input, cursor: next });
}

/** A call catches up on a few people whose presence is out of date. The scheduled run does the rest. */
export async function findColleagues(ctx: Context, input: Input) {
  const [page, due] = await Promise.all([
    readPage(ctx.db, input),
    input.cursor === null ? listDueUserIds(ctx.db, ctx.now, PEOPLE_AT_ONCE) : [],
  ]);
  if (due.length === 0) return page;
  await refreshPresence(ctx, due);
  return readPage(ctx.db, input);
}
