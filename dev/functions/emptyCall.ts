import { defineWrite } from '@hourwell/api';
import type { ServerFeature } from '@hourwell/backend/server/index';
import { commonRefusal } from '@hourwell/domain/refusal';
import { z } from 'zod';

/** The benchmark's yardstick: the token check, and one transaction that reads and writes one small document. */
export const emptyCall = defineWrite('bench/empty', z.strictObject({})).returns<null>();

export const emptyCallFeature: ServerFeature = {
  routes: [
    {
      call: emptyCall,
      maxBytes: 100,
      async answer({ idToken }, { services }) {
        const uid = idToken && (await services.accounts.verify(idToken))?.uid;
        if (!uid) throw commonRefusal('signed-out');
        const path = `tallies/${uid}`;
        await services.documents.transaction(async (reader) => {
          const [tally] = await reader.getAll([path]);
          return [{ path, fields: { calls: Number(tally?.calls ?? 0) + 1 } }];
        });
      },
    },
  ],
};
