import { isLocked, type Trip, type TripMark, tripMarks } from '@hourwell/domain/trips';
import { useTexts } from '../../i18n/useTexts';
import { Row, StatusPill, type Tone } from '../../ui';
import { tripTexts } from './tripTexts';
import { useTripWords } from './useTripWords';

const STATUS_TONES = {
  refused: 'danger',
  waiting: 'warning',
  draft: 'neutral',
  claimed: 'info',
  locked: 'success',
} as const;
const MARK_TONES: Record<TripMark, Tone> = {
  manual: 'neutral',
  corrected: 'warning',
  gaps: 'warning',
  faked: 'danger',
};

export type LogStatus = keyof typeof STATUS_TONES;

/** Where a trip stands in its driver's log. `unsent` is its item in the outbox, if it has one. */
export function logStatusOf(trip: Trip, unsent?: { refusal: unknown }): LogStatus | null {
  if (unsent) return unsent.refusal ? 'refused' : 'waiting';
  if (trip.status === 'draft') return 'draft';
  if (isLocked(trip)) return 'locked';
  return trip.claimId === null ? null : 'claimed';
}

/** A trip's status, and how its distance came about. */
export function TripPills({ trip, status }: { trip: Trip; status?: LogStatus | null }) {
  const t = useTexts(tripTexts);
  const km = useTripWords().km(trip.measured?.distanceKm ?? 0);
  const marks = tripMarks(trip);
  if (!status && marks.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {!!status && <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
      {marks.map((mark) => (
        <StatusPill key={mark} label={t(`marks.${mark}`, { km })} tone={MARK_TONES[mark]} />
      ))}
    </Row>
  );
}
