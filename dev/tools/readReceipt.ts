import { readFile } from 'node:fs/promises';
import { fromWhereTyped } from '@hourwell/backend/admin/fromWhereTyped';
import { readPhoto } from '@hourwell/backend/features/receipt-reading/readPhoto';
import { dateAt, instant } from '@hourwell/domain/calendar';
import { currencySchema, majorUnits } from '@hourwell/domain/money';
import { FAILED_READING } from '@hourwell/domain/receipts';
import { program } from 'commander';

program
  .name('npm run read-receipt --')
  .description("Reads receipts with the reading function's own reader, and prints one JSON line for each.")
  .argument('<images...>')
  .option('--home <currency>', 'the currency of a receipt that gives no sign of its own', 'SEK')
  .parse();

const homeCurrency = program.opts<{ home: string }>().home.toUpperCase();
if (!currencySchema.safeParse(homeCurrency).success) program.error('error: --home takes a code such as EUR');
const today = dateAt(instant(Date.now()), 'UTC');

for (const file of program.args) {
  const began = performance.now();
  const { ocrStatus, fields, unsure, hint } = await readFile(fromWhereTyped(file))
    .then((image) => readPhoto(image, { today, homeCurrency }))
    .catch((error: Error) => {
      console.error(`${file}: ${error.message}`);
      process.exitCode = 1;
      return FAILED_READING;
    });
  const [total, vat] = [fields.total, fields.vat].map((amount) => amount && majorUnits(amount));
  const ms = Math.round(performance.now() - began);
  console.log(JSON.stringify({ file, status: ocrStatus, ...fields, total, vat, unsure, hint, ms }));
}
