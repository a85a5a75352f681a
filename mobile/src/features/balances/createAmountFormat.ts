import { type Account, type Amount, numberOf, unitOf } from '@hourwell/domain/balances';
import { formatMinutes, formatSignedMinutes } from '@hourwell/domain/minutes';
import type { Format } from '../../i18n/createFormat';
import type { TranslateOf } from '../../i18n/defineTexts';
import type { balanceTexts } from './balanceTexts';

const THIRDS = ['', '⅓', '⅔'];

export function createAmountFormat(t: TranslateOf<typeof balanceTexts>, format: Pick<Format, 'number'>) {
  /** Exact wherever that can be read, so that lines visibly add up: `1.375`, `8⅓`, and otherwise `≈7.67`. */
  function dayCount(amount: Amount, signed = false) {
    const value = numberOf(amount);
    const [parts = 0, per = 1] = String(amount)
      .split('/')
      .map((digits) => Math.abs(Number(digits)));
    const sign = value < 0 ? '−' : signed && value > 0 ? '+' : '';
    if (per === 3) return `${sign}${Math.floor(parts / 3) || ''}${THIRDS[parts % 3]}`;
    return 1000 % per === 0
      ? sign + format.number(parts / per, 3)
      : `≈${sign}${format.number(parts / per, 2)}`;
  }

  const days = (amount: Amount, signed = false) =>
    t('days', { count: Math.abs(numberOf(amount)), days: dayCount(amount, signed) });

  const change = (balance: Account, amount: Amount) =>
    unitOf(balance) === 'days' ? dayCount(amount, true) : formatSignedMinutes(numberOf(amount));

  const quantity = (balance: Account, amount: Amount) =>
    unitOf(balance) === 'days' ? days(amount) : formatMinutes(numberOf(amount));

  return {
    dayCount,
    days,
    workdays: (count: number) => t('workdays', { count }),
    /** A line's amount: `+0:40`, `−5`. */
    change,
    /** `8:00`, `5 days`. */
    quantity,
    /** A balance. Flex lies on either side of zero, so it always has its sign. */
    value: (balance: Account, amount: Amount) => (balance === 'flex' ? change : quantity)(balance, amount),
  };
}

export type AmountFormat = ReturnType<typeof createAmountFormat>;
