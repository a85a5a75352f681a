import type { Allowance, Trip } from '@hourwell/domain/trips';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { tripTexts } from './tripTexts';

/** A trip's figures as every screen spells them. */
export function useTripWords() {
  const t = useTexts(tripTexts);
  const format = useFormat();
  return {
    km: (km: number) => `${format.number(km, 2, 2)}\u00a0km`,
    allowance: (allowance: Allowance | null) => (allowance ? format.money(allowance.amount) : t('noRate')),
    rate: (allowance: Allowance | null) =>
      allowance &&
      t('rate', { rate: format.number(allowance.perKm, 4, 2), currency: allowance.amount.currency }),
    when({ date, start, end }: Pick<Trip, 'date' | 'start' | 'end'>) {
      const times = [start, end].map((at) => (at === null ? '' : format.time(at))).join('–');
      return times === '–' ? format.day(date) : `${format.day(date)} · ${times}`;
    },
  };
}
