import { defineWrite } from '@hourwell/api';
import { type Collection, route, type ServerFeature } from '@hourwell/backend/server/index';
import { z } from 'zod';

/** The benchmark's yardstick: the token check and one transaction, which reads and writes one small document. */
export const emptyCall = defineWrite('bench/empty', z.strictObject({})).returns<null>();

const tallies: Collection<{ calls: number }> = {
  name: 'benchTallies',
  fromStored: (stored) => ({ calls: Number(stored.calls) }),
  toStored: (tally) => tally,
};

export const emptyCallFeature: ServerFeature = {
  routes: [
    route(emptyCall, ({ db, caller }) =>
      db.transaction(async (tx) => {
        tx.put(tallies, caller.id, { calls: ((await tx.get(tallies, caller.id))?.calls ?? 0) + 1 });
        return null;
      }),
    ),
  ],
};
