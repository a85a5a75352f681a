import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exchangeToken } from '@hourwell/api/sign-in';
import { readSources } from '@hourwell/backend/admin/readSources';
import { afterAll, expect, test } from 'vitest';
import { fromRoot } from '../stack/Stack';
import { anonymousClient, visitSignInPage } from '../testing/visitSignInPage';

const folder = mkdtempSync(join(tmpdir(), 'hourwell-admin-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the production command line, which the stack's environment points at the emulators. */
function admin(command) {
  const { status, stdout, stderr } = spawnSync(
    fromRoot('node_modules/.bin/tsx'),
    [fromRoot('backend/src/admin/index.ts'), ...command.split(' ')],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: folder },
    },
  );
  return `${stderr}${stdout}exit ${status}`;
}

test(
  'an operator imports the example organisation, its people sign in, and a batch is written',
  { timeout: 240_000 },
  async () => {
    const company = `acme-${Date.now()}`;
    const settings = join(folder, 'example/organisation.yaml');
    cpSync(fromRoot('docs/example-organisation'), join(folder, 'example'), { recursive: true });
    writeFileSync(settings, readFileSync(settings, 'utf8').replaceAll('acme', company));

    expect(admin('import example')).toMatch(/people: 4 added.*Imported\.\nexit 0/s);
    expect(
      await anonymousClient().call(exchangeToken, await visitSignInPage(company, 'asa@acme.example')),
    ).toHaveProperty('customToken');

    writeFileSync(join(folder, 'week 12.csv'), 'Employee number;Date;Start;End\n9;2027-03-22;8;16');
    expect(admin(`import . --kind shifts --company ${company}`)).toBe(
      'Error: week 12.csv, row 2, Employee number: “9” is not a known employee number\n' +
        'Nothing was written. Correct the errors and run the import again.\nexit 1',
    );

    const nextMonth = new Date(Date.now() + 31 * 86_400_000).toISOString().slice(0, 7);
    expect(admin(`export --company ${company} --period ${nextMonth} --dry-run`)).toMatch(
      /3 Åsa Norén: .* is not submitted.*no batch was made/s,
    );
    expect(admin(`export --company ${company} --period ${nextMonth}`)).toMatch(/^Batch 1, .*exit 0/s);
    expect(readFileSync(join(folder, `exports/${company}-batch-1/unreported.csv`), 'utf8')).toContain(
      '3,Åsa Norén',
    );
    expect(admin(`mark-paid --company ${company} --batch 2`)).toBe('There is no batch 2.\nexit 1');
  },
);

test('a row can name a file as Windows spells it, but none outside its folder', async () => {
  mkdirSync(join(folder, 'pay/March'), { recursive: true });
  for (const name of ['pay/payslips.csv', 'pay/March/Åsa.pdf', 'secret.pdf'])
    writeFileSync(join(folder, name), name);
  const [{ readBeside }] = await readSources([join(folder, 'pay')]);

  expect(String(await readBeside('march\\åsa.PDF'))).toBe('pay/March/Åsa.pdf');
  for (const name of ['../secret.pdf', join(folder, 'secret.pdf'), 'March'])
    expect(await readBeside(name)).toBeNull();
});

test('a workbook is passed over when its CSV lies beside it', async () => {
  mkdirSync(join(folder, 'saved'));
  for (const name of ['people.xlsx', 'people.csv', '~$people.xlsx', 'shifts.xlsx'])
    writeFileSync(join(folder, 'saved', name), name);
  const sources = await readSources([join(folder, 'saved')]);
  expect(sources.map(({ name }) => name)).toEqual(['people.csv', 'shifts.xlsx']);
});
