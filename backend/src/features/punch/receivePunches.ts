import type { PunchAnswer, PunchSync } from '@hourwell/api/punch';
import { checkPunch, type Punch, stateAfter } from '@hourwell/domain/punch';
import type { CallContext } from '../../server';
import { getPresence, showPunch } from '../colleagues/presenceRepository';
import { getProgress } from '../time-report/reportRepository';
import { reportStay } from '../time-report/reportStay';
import { getLatestPunch, getPunches, putPunch } from './punchRepository';

export const receivePunches = (ctx: CallContext, { punches }: { punches: Punch[] }) =>
  ctx.db.transaction(async (tx): Promise<PunchSync> => {
    const { caller, organisation, now } = ctx;
    const [synced, repeats] = await Promise.all([
      getLatestPunch(tx, caller.id),
      getPunches(
        tx,
        caller.id,
        punches.map(({ id }) => id),
      ),
      // These are needed further down, and here they share a round trip.
      getPresence(tx, caller.id),
      punches.some(({ type }) => type === 'out') && getProgress(tx, caller.id),
    ]);
    const stored = new Set(repeats.map(({ id }) => id));
    const withheld = organisation.punch.position ? {} : { lat: null, lng: null };
    const answers: PunchAnswer[] = [];
    let state = synced;

    for (const punch of punches) {
      const refusal = stored.has(punch.id) ? null : checkPunch(state, punch, now);
      answers.push({ id: punch.id, refusal: refusal?.toJSON() ?? null });
      if (refusal || stored.has(punch.id)) continue;
      putPunch(tx, { ...punch, ...withheld, userId: caller.id, receivedAt: now });
      if (state?.type === 'in')
        await reportStay(ctx, tx, caller, {
          id: state.id,
          from: state.at,
          to: punch.at,
          stated: state.stated || punch.stated,
        });
      stored.add(punch.id);
      state = punch;
    }
    const reached = state && stateAfter(state);
    if (state !== synced) await showPunch(tx, caller.id, reached, now);
    return { answers, state: reached };
  });
