import { minutes } from '../minutes';
import type { Policy } from './Policy';

const plain: Policy = {
  vacation: {
    enabled: true,
    yearStart: '01-01',
    annualDays: 0,
    earning: 'same',
    proRata: 'calendarDays',
    deductAbsence: false,
    rounding: 'none',
    counting: 'net',
    partDays: true,
    carryMax: 0,
    carryMonths: 0,
    spendOrder: 'oldestFirst',
    floor: 0,
    unpaidTopUp: 0,
  },
  flex: { enabled: true, max: null, min: null, overflow: 'warn' },
  comp: { max: null, floor: minutes(0) },
  overtime: { monthLimit: null, yearLimit: null },
};

/** Starting points that an employer checks against its own agreement. */
export const PRESETS = {
  SE: {
    ...plain,
    vacation: {
      ...plain.vacation,
      yearStart: '04-01',
      annualDays: 25,
      earning: 'previous',
      deductAbsence: true,
      rounding: 'up',
      counting: 'gross',
      partDays: false,
      carryMax: { grantedAbove: 20 },
      carryMonths: 60,
      spendOrder: 'currentFirst',
      unpaidTopUp: 25,
    },
    overtime: { monthLimit: minutes(50 * 60), yearLimit: minutes(200 * 60) },
  },
  DE: {
    ...plain,
    vacation: {
      ...plain.vacation,
      annualDays: 20,
      proRata: 'germanTwelfths',
      rounding: 'upFromHalf',
      carryMax: 'all',
      carryMonths: 3,
    },
  },
  UK: { ...plain, vacation: { ...plain.vacation, annualDays: 28 } },
} satisfies Record<string, Policy>;

/** Where no policy is set and no preset fits the country, no vacation figure is better than a wrong one. */
export const TIME_ONLY: Policy = { ...plain, vacation: { ...plain.vacation, enabled: false } };
