import type { Phone } from './Phone';

/** Sets the first and last day of the absence form that is showing. */
export async function chooseDays(phone: Phone, first: string, last: string) {
  for (const [field, date] of [
    [/^First day/, first],
    [/^Last day/, last],
  ] as const) {
    await phone.press(field);
    await phone.field('YYYY-MM-DD').fill(date);
  }
}
