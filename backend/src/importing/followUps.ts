import { defineCollection } from '../database/Collection';
import { getPeople } from '../features/people/peopleRepository';
import type { Context } from '../server/Context';

/** What the features have yet to be told of. It is stored, so that an interrupted import can be finished. */
const followUps = defineCollection<{ personIds: string[]; settings: boolean }>('importFollowUps');
const DUE = 'due';

export const rememberFollowUp = ({ db }: Context, personIds: string[], settings: boolean) =>
  db.transaction(async (tx) => {
    const earlier = await tx.get(followUps, DUE);
    tx.put(followUps, DUE, {
      personIds: [...new Set([...personIds, ...(earlier?.personIds ?? [])])],
      settings: settings || (earlier?.settings ?? false),
    });
  });

export async function followUp(ctx: Context) {
  const due = await ctx.db.get(followUps, DUE);
  if (!due) return;
  const changes = { people: await getPeople(ctx.db, due.personIds), settings: due.settings };
  for (const feature of ctx.features) await feature.afterImport?.(ctx, changes);
  await ctx.db.transaction((tx) => tx.delete(followUps, DUE));
}
