import { listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { maxBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MemoryDocuments } from '../stand-ins/server/MemoryDocuments';
import { createMemoryOrganisation } from '../testing/createMemoryOrganisation';
import { approvedReport, FEBRUARY } from '../testing/payrollMonth';
import { payslipFiles } from '../testing/payslipFiles';

const shift = (person, date, start = '10:00') => ({ person, date, start, end: '14:00', location: 'Depot' });
const purchase = { person: 'anna', date: '2027-02-10', merchant: 'Kiosk', amount: 80 };
const figure = { person: 'anna', date: '2027-02-10', balance: 'flex', reason: 'Audit', amount: 2 };

const everyKind = {
  settings: { dimensionKinds: [{ id: 'project', name: 'Project' }] },
  people: { bo: { manager: 'olof' }, nils: {} },
  files: {
    'dimensions.csv': [{ kind: 'project', code: 'P-1', name: 'Solar park' }],
    'shifts.csv': [shift('anna', '2027-02-13'), shift('cia', '2027-02-13'), shift('', '2027-03-06', '11:00')],
    'opening-balances.csv': [{ person: 'anna', balance: 'vacation', amount: 20 }],
    'adjustments.csv': [
      { ...figure, kind: 'correction' },
      { ...figure, kind: 'reconciliation', date: '2027-02-20' },
    ],
    'rates.csv': [{ date: '2027-02-10', currency: 'EUR', rate: 11 }],
    'cards.csv': [purchase, purchase],
    ...payslipFiles({ payDate: '2027-02-25' }),
  },
};

/** Apart from random ids, and from how often a date is noted as imported. */
const contentsOf = (documents) =>
  Object.fromEntries(
    documents
      .everything()
      .map(({ path, fields }) => [
        path,
        JSON.stringify({ ...fields, importedDates: [...new Set(fields.importedDates)] }).replace(
          /[\da-f]{8}-[\da-f-]{27}/g,
          '',
        ),
      ]),
  );

test('an import that stops after any document is finished by running it again', async () => {
  const org = await createMemoryOrganisation({
    now: FEBRUARY,
    files: { 'shifts.csv': [shift('', '2027-03-06')] },
  });
  org.setTime('2027-03-02');
  for (const person of ['anna', 'cia']) await approvedReport(org, person);
  const [offer] = (await org.as('anna').call(listOpenShifts, {})).items;
  await org.as('anna').call(requestShift, { shiftId: offer.shift.id });
  const { services } = org.server;
  const before = services.documents.everything();

  async function importFromStart(storesUpTo = (writes) => writes.length) {
    const documents = (services.documents = new MemoryDocuments());
    const commit = documents.transaction.bind(documents);
    await commit(async () => before);
    const commits = [];
    documents.transaction = async (work) => {
      const writes = await work(documents);
      commits.push(writes);
      await commit(async () => writes.slice(0, storesUpTo(writes)));
      if (storesUpTo(writes) < writes.length) throw new Error('Connection lost');
    };
    const error = await org.import(everyKind).then(
      () => null,
      ({ message }) => message,
    );
    documents.transaction = commit;
    return { error, commits };
  }

  const { commits } = await importFromStart();
  const whole = contentsOf(services.documents);
  const { length: count } = maxBy(commits, ({ length }) => length);
  for (let stored = 0; stored < count; stored++) {
    const { error } = await importFromStart(({ length }) => (length === count ? stored : length));
    expect(error).toBe('Connection lost');
    await org.import(everyKind);
    expect(contentsOf(services.documents), `after ${stored} documents`).toEqual(whole);
  }
});
