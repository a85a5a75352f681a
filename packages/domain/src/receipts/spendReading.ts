import { addMinutes, type Instant, MS_PER_MINUTE } from '../calendar';
import { receiptLimits } from './receiptLimits';
import { receiptRefusal } from './receiptRefusal';

/** How many readings a user has started in the window that ends at `until`. */
export interface ReadingAllowance {
  until: Instant;
  spent: number;
}

export function spendReading(allowance: ReadingAllowance | null, now: Instant): ReadingAllowance {
  if (!allowance || allowance.until <= now) {
    return { until: addMinutes(now, receiptLimits.readingWindowMinutes), spent: 1 };
  }
  if (allowance.spent >= receiptLimits.readingsPerWindow) {
    throw receiptRefusal('too-many-readings', {
      minutes: Math.ceil((allowance.until - now) / MS_PER_MINUTE),
    });
  }
  return { ...allowance, spent: allowance.spent + 1 };
}
