import { getPayslip } from '@hourwell/api/payslips';
import { money } from '@hourwell/domain/money';
import { payslipPdf } from '../demo/payslipPdf';
import { payslipFiles } from '../testing/payslipFiles';
import { createOrganisation, expect, test } from './fixtures';

const PDF_IN_BASE64 = /^JVBERi0/;

async function withPayslips() {
  const sheet = {
    name: 'Anna Lindqvist',
    employeeNumber: '1001',
    payDate: '2026-02-25',
    lines: [],
    net: money(2843150, 'SEK'),
  };
  const files = payslipFiles({}, { payDate: '2026-01-23', net: '27000' });
  return createOrganisation({ files: { ...files, 'slip-1.pdf': await payslipPdf(sheet) } });
}

/** The values in the database that stands in for the phone's files or keystore. */
const stored = (phone, name: 'files' | 'keystore') =>
  phone.page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open(name));
    return resultOf(database.transaction('entries').objectStore('entries').getAll());
  }, name);

const plainFiles = async (phone) => (await stored(phone, 'files')).filter((file) => PDF_IN_BASE64.test(file));

async function openFebruary(phone) {
  await phone.press(/February 2026/);
  await expect(phone.page.getByRole('img', { name: /Anna Lindqvist.*28,431.50 SEK/ })).toBeVisible();
}

test('offline, only opened payslips show, and the list says which', async ({ phoneOf }) => {
  const anna = await phoneOf(await withPayslips(), 'anna');
  await anna.open('Payslips');
  await openFebruary(anna);
  await anna.back();
  await expect(anna.button(/Available offline/)).toHaveText([/February 2026/]);

  await anna.setOffline(true);
  await openFebruary(anna);
  await anna.back();
  await anna.press(/January 2026/);
  await expect(anna.text(/has not been opened on this device/)).toBeVisible();
});

test('a plain file exists only while it is shown, and signing out removes files and key', async ({
  phoneOf,
}) => {
  const anna = await phoneOf(await withPayslips(), 'anna');
  await anna.open('Payslips');
  await openFebruary(anna);
  expect(await plainFiles(anna)).toHaveLength(1);
  await anna.back();
  await expect.poll(() => plainFiles(anna)).toEqual([]);

  await openFebruary(anna);
  await anna.restart();
  await anna.open('Settings');
  expect(await plainFiles(anna)).toEqual([]);
  expect(await stored(anna, 'files')).toHaveLength(1);
  expect(await stored(anna, 'keystore')).toHaveLength(1);

  await anna.press('Sign out');
  await anna.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(anna.field('Company identifier')).toBeVisible();
  expect([await stored(anna, 'files'), await stored(anna, 'keystore')]).toEqual([[], []]);
});

test('the PDF is served only with its signature, and may not be cached', async () => {
  const { pdfUrl } = await (await withPayslips()).as('anna').call(getPayslip, { id: '2026-02-25_1' });
  const signed = await fetch(pdfUrl);
  expect(await signed.text()).toMatch(/^%PDF/);
  expect(signed.headers.get('cache-control')).toContain('no-store');
  expect((await fetch(pdfUrl.split('?')[0])).status).toBe(403);
});
