import { listNotices } from '@hourwell/api/notifications';
import { getPayslip, listPayslips } from '@hourwell/api/payslips';
import { beforeEach, expect, test } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';
import { payslipFiles, pdfSaying } from '../testing/payslipFiles';

let org;
beforeEach(async () => {
  org = await createOrganisation({ now: '2026-03-02 08:00' });
});

const payslipsOf = async (person) => (await org.as(person).call(listPayslips, {})).items;
const noticesOf = async (person) =>
  (await org.as(person).call(listNotices, {})).items.filter(({ kind }) => kind === 'payslip');
const storedPdf = async (id) =>
  Buffer.from(await (await org.context()).files.get(`payslips/anna/${id}.pdf`)).toString();

test('each person lists their own payslips, the latest first', async () => {
  await org.import({
    files: payslipFiles(
      { payDate: '2026-01-23', net: '-120' },
      {},
      { person: 'bo', net: '310000', currency: 'jpy' },
    ),
  });

  expect(await payslipsOf('anna')).toMatchObject([
    { payDate: '2026-02-25', net: { minor: 2843150, currency: 'SEK' } },
    { payDate: '2026-01-23', net: { minor: -12000, currency: 'SEK' } },
  ]);
  expect(await payslipsOf('bo')).toMatchObject([{ net: { minor: 310000, currency: 'JPY' } }]);
});

test('only the owner gets an address for the PDF, not the manager', async () => {
  await org.import({ files: payslipFiles({}) });
  const [{ id }] = await payslipsOf('anna');

  const { pdfUrl } = await org.as('anna').call(getPayslip, { id });
  expect(await (await fetch(pdfUrl)).text()).toContain('anna 2026-02-25 28 431,50');
  await expect(org.as('maria').call(getPayslip, { id })).rejects.toMatchObject({ code: 'common/not-found' });
});

test('a new payslip notifies once and without its amount, and history does not', async () => {
  const files = payslipFiles({}, { payDate: '2025-06-25' });
  await org.import({ files });
  const notices = await noticesOf('anna');
  org.setTime('2026-03-03 08:00');
  await org.import({ files });

  expect(notices).toMatchObject([{ payDate: '2026-02-25' }]);
  expect(JSON.stringify(notices)).not.toContain('431');
  expect(await noticesOf('anna')).toEqual(notices);
  expect(await payslipsOf('anna')).toHaveLength(2);
});

test('a corrected payslip replaces the first with a warning, and another run is kept beside it', async () => {
  await org.import({ files: payslipFiles({}) });
  const [first] = await payslipsOf('anna');
  const { warnings } = await org.import({
    files: payslipFiles({ net: '29000', run: '' }, { net: '500', run: 2 }),
  });

  const corrected = (await payslipsOf('anna')).find(({ id }) => id === first.id);
  expect(warnings).toMatchObject([{ message: expect.stringContaining('Replaces') }]);
  expect(corrected.revision).not.toBe(first.revision);
  expect(await storedPdf(first.id)).toContain('29000');
  expect(await payslipsOf('anna')).toHaveLength(2);
});

test.each([
  ['an unknown person', { person: 'nobody' }, {}, 'not a known employee number'],
  ['a file listed twice', { file: 'slip-1.pdf' }, {}, 'Listed twice'],
  [
    'a copy under another name',
    {},
    { 'slip-1.pdf': pdfSaying('same'), 'slip-2.pdf': pdfSaying('same') },
    'Listed twice',
  ],
  ['a pay date listed twice', { person: 'anna', net: '1' }, {}, 'Listed twice'],
  ['an amount that is none', { net: 'plenty' }, {}, 'not an amount'],
  ['a file that is no PDF', {}, { 'slip-2.pdf': '<html>' }, 'not a PDF'],
  ['half a PDF', {}, { 'slip-2.pdf': '%PDF-1.7\n1 0 obj' }, 'cut short'],
  ['an oversized PDF', {}, { 'slip-2.pdf': pdfSaying('x'.repeat(6e6)) }, 'larger than 5 MB'],
  [
    'a missing file',
    {},
    { 'payslips.csv': [{ person: 'bo', payDate: '2026-02-25', net: 1, file: 'gone.pdf' }] },
    'not found',
  ],
])('%s stops the whole import', async (_case, row, otherFiles, message) => {
  const { errors } = await org.tryImport({
    files: { ...payslipFiles({}, { person: 'bo', ...row }), ...otherFiles },
  });

  expect(errors).toMatchObject([{ file: 'payslips.csv', message: expect.stringContaining(message) }]);
  expect(await payslipsOf('anna')).toEqual([]);
  expect(await (await org.context()).files.get('payslips/anna/2026-02-25_1.pdf')).toBeNull();
});
