import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { features } from '../features';
import { allTexts } from './allTexts';
import { createFormat } from './createFormat';
import { createI18n } from './createI18n';

const texts = allTexts(features);
const leaves = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );
const placeholders = (text) =>
  [...new Set([...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name))]
    .filter((name) => name !== 'count')
    .sort();
const speaking = (languages, chosen = null) =>
  createI18n({ storage: { getItem: async () => JSON.stringify(chosen) }, languages: () => languages }, texts);

test('no two features share a namespace', () => {
  expect(new Set(texts.map(({ namespace }) => namespace)).size).toBe(texts.length);
});

test.each(texts)('$namespace has the same texts and values in Swedish as in English', ({ en, sv }) => {
  const shape = (tree) => Object.fromEntries(leaves(tree).map(([key, text]) => [key, placeholders(text)]));
  expect(shape(sv)).toEqual(shape(en));
});

test('every refusal of the domain has its sentence', async () => {
  const i18n = await speaking(['en']);
  const codes = readdirSync(join(__dirname, '../../../packages/domain/src'))
    .flatMap((folder) => Object.values(require(`@hourwell/domain/${folder}`)))
    .flatMap(
      (exported) => exported?.reasons?.map((reason) => `${exported.feature}:refusals.${reason}`) ?? [],
    );
  expect(codes.length).toBeGreaterThan(50);
  expect(codes.filter((code) => !i18n.exists(code, { count: 2 }))).toEqual([]);
});

test('the language is the chosen one, or the first of the phone’s that Hourwell speaks', async () => {
  expect((await speaking(['fi', 'sv', 'en'])).language).toBe('sv');
  expect((await speaking(['fi'])).language).toBe('en');
  expect((await speaking(['sv'], 'en')).language).toBe('en');
});

test('a person’s own words stay words', async () => {
  const name = '$t(common:save) {{name}} <b>';
  expect((await speaking(['en'])).t('home:greeting', { replace: { name } })).toBe(`Hi, ${name}`);
});

test('dates and numbers follow the language, and times the organisation’s zone', () => {
  const [en, sv] = ['en', 'sv'].map((language) => createFormat(language, 'Europe/Stockholm', 2026));
  const amount = { minor: -303814, currency: 'SEK' };
  expect([en.money(amount), sv.money(amount)]).toEqual(['−3,038.14\u00a0SEK', '−3\u00a0038,14\u00a0SEK']);
  expect([en.day('2026-05-04'), sv.day('2027-05-04')]).toEqual(['Mon 4\u00a0May', 'Tis 4\u00a0maj 2027']);
  expect(en.range({ from: '2026-12-28', to: '2027-01-05' })).toBe('28\u00a0Dec 2026 – 5\u00a0Jan 2027');
  expect(en.dayAndTime(Date.UTC(2026, 4, 3, 22, 30))).toBe('Mon 4\u00a0May 00:30');
});
