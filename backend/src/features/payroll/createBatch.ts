import type { CalendarDate } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import { chunk, groupBy } from 'es-toolkit';
import type { Context, Transaction } from '../../server';
import { OperatorError } from '../../server/OperatorError';
import { listApprovedClaims } from '../claims/claimRepository';
import { listPeople } from '../people/peopleRepository';
import { findClaimedTrips } from '../trips/tripRepository';
import { collectClaims } from './collectClaims';
import { collectTime } from './collectTime';
import { lockedOutLines } from './lockedOutLines';
import {
  type Batch,
  findBatch,
  hasPart,
  listAbsencesDue,
  listBatches,
  putBatch,
  putPart,
} from './payrollRepository';
import { unreportedPeriods } from './unreportedPeriods';

const PEOPLE_PER_TRANSACTION = 25;

const openBatch = ({ db, organisation, now }: Context, through: CalendarDate) =>
  db.transaction(async (tx) => {
    const [last] = await listBatches(tx, 1);
    if (last && !last.complete) {
      if (last.through === through) return last;
      throw new OperatorError(
        `Batch ${last.number} was interrupted. Finish it first, with --period ${last.through}.`,
      );
    }
    const { dimensionKinds } = organisation;
    const batch: Batch = {
      number: (last?.number ?? 0) + 1,
      through,
      createdAt: now,
      complete: false,
      dimensionKinds,
    };
    putBatch(tx, batch);
    return batch;
  });

function byUser<Item extends { userId: string }>(items: Item[]) {
  const groups = groupBy(items, ({ userId }) => userId);
  return ({ id }: Person) => groups[id] ?? [];
}

/** What is found by a query across the organisation, made once and outside the transactions. */
async function loadCandidates({ db }: Context, through: CalendarDate) {
  const [people, approved, absences] = await Promise.all([
    listPeople(db),
    listApprovedClaims(db),
    listAbsencesDue(db),
  ]);
  const claims = approved.filter(({ from }) => from <= through);
  return {
    people,
    names: new Map(people.map(({ id, name }) => [id, name])),
    claimsOf: byUser(claims),
    tripsOf: byUser(await findClaimedTrips(db, claims)),
    absencesOf: byUser(absences),
  };
}

/**
 * Makes the next batch, of all that is approved and not yet exported up to the end of the period around
 * `date`. A person's lines and the marks that they went out are stored together, so nothing goes out twice.
 */
export async function createBatch(ctx: Context, date: CalendarDate): Promise<Batch> {
  const batch = await openBatch(ctx, periodAround(date, ctx.organisation.periods).to);
  const { people, names, claimsOf, tripsOf, absencesOf } = await loadCandidates(ctx, batch.through);

  async function addPerson(tx: Transaction, person: Person) {
    const [stored, isAdded] = await Promise.all([
      findBatch(tx, batch.number),
      hasPart(tx, batch.number, person.id),
    ]);
    if (isAdded || stored?.complete) return;
    const within = { ...ctx, db: tx };
    const [time, claims, unreported, lockedOut] = await Promise.all([
      collectTime(
        within,
        person,
        batch.through,
        absencesOf(person).map(({ absenceId }) => absenceId),
      ),
      collectClaims(tx, batch.number, claimsOf(person), tripsOf(person)),
      unreportedPeriods(within, person, batch.through),
      lockedOutLines(within, person),
    ]);
    const manager = names.get(person.managerId ?? '') ?? '';
    const lines = {
      ...time,
      ...claims,
      unreported: unreported.map((period) => ({ ...period, manager })),
      lockedOut,
    };
    if (Object.values(lines).some(({ length }) => length > 0))
      putPart(tx, batch.number, person.id, {
        employeeNumber: person.employeeNumber,
        name: person.name,
        ...lines,
      });
  }

  for (const some of chunk(people, PEOPLE_PER_TRANSACTION))
    await ctx.db.transaction((tx) => Promise.all(some.map((person) => addPerson(tx, person))));
  const complete = { ...batch, complete: true };
  await ctx.db.transaction((tx) => putBatch(tx, complete));
  return complete;
}
