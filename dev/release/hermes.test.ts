import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fromRoot } from '../stack/Stack';

/**
 * What a phone lacks with React Native 0.86, though the browser and Jest have it and the types allow it.
 * The `lib` in tsconfig.base.json keeps out what is newer than ES2022, such as `toSorted`.
 */
const LACKING = [
  /\b(structuredClone|TextDecoder|FinalizationRegistry|SharedArrayBuffer|Atomics|DOMException)\b/,
  /\b((Readable|Writable|Transform|Compression|Decompression)Stream|(Message|Broadcast)Channel)\b/,
  /\bBuffer\.|\bprocess\.[a-z]|\bcrypto\.(?!getRandomValues)\w+/,
  /\bIntl\.(?!NumberFormat|DateTimeFormat|Collator|PluralRules|getCanonicalLocales)\w+/,
  /\.(formatToParts|formatRange)\(/,
];

const lackingIn = (code: string) => LACKING.flatMap((pattern) => pattern.exec(code)?.[0] ?? []);

test('the code that runs on a phone uses nothing that Hermes lacks', () => {
  const files = ['mobile/src', 'packages/api/src', 'packages/domain/src', 'packages/theme/src']
    .flatMap((folder) =>
      readdirSync(fromRoot(folder), { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test|\.fixture)\.tsx?$/.test(file) && !file.includes('/receipt-reading/'));
  const uses = files.flatMap((file) =>
    lackingIn(readFileSync(fromRoot(file), 'utf8')).map((name) => `${file}: ${name}`),
  );
  expect(uses).toEqual([]);
  expect(files).toContain('mobile/src/i18n/createFormat.ts');
  expect(lackingIn('new Intl.ListFormat(structuredClone(x))')).toEqual([
    'structuredClone',
    'Intl.ListFormat',
  ]);
});

test('the types allow nothing newer than ES2022', () => {
  const { compilerOptions } = JSON.parse(readFileSync(fromRoot('tsconfig.base.json'), 'utf8'));
  expect(compilerOptions.lib).toEqual(['ES2022']);
});
