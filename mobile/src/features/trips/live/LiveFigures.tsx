import { instant } from '@hourwell/domain/calendar';
import { mileageAllowance, mileageTerms } from '@hourwell/domain/trips';
import { formatStopwatch } from '../../../i18n/createFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { Banner } from '../../../ui';
import { FigureRow } from '../FigureRow';
import { GapBanner } from '../GapBanner';
import { AccessBanner } from '../recording/AccessBanner';
import type { Drive } from '../recording/Drive';
import { recordingTexts } from '../recording/recordingTexts';
import { useDrivingHabits } from '../useDrivingHabits';
import { LiveRoute } from './LiveRoute';
import { Odometer } from './Odometer';
import { useLiveTrip } from './useLiveTrip';

const SIGNAL_INKS = {
  good: 'success',
  weak: 'warning',
  lost: 'danger',
  searching: 'muted',
  off: 'muted',
} as const;

interface LiveFiguresProps {
  drive: Drive;
  onStop(): void;
  onGoOn(): void;
}

export function LiveFigures({ drive, onStop, onGoOn }: LiveFiguresProps) {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const { running, halted, reading, date, drivenMs, signal, stillSince } = useLiveTrip(drive);
  const { vehicle } = useDrivingHabits().usualCar;
  const terms = mileageTerms(useProfile().organisation);
  const allowance = mileageAllowance({ distanceKm: reading?.distanceKm ?? 0, vehicle, date }, terms);

  return (
    <>
      {halted && <AccessBanner driving />}
      {stillSince !== null && (
        <Banner
          tone="warning"
          icon="square-parking"
          title={t('standstill.title')}
          message={t('standstill.message', { time: format.time(instant(stillSince)) })}
          action={{ label: t('standstill.stop'), onPress: onStop }}
          secondaryAction={{ label: t('standstill.goOn'), onPress: onGoOn }}
        />
      )}
      <Odometer state={halted ? 'idle' : running ? 'running' : 'paused'} km={reading?.distanceKm ?? null} />
      <FigureRow
        figures={[
          { label: t('time'), value: formatStopwatch(drivenMs) },
          { label: t('allowance'), value: allowance ? format.money(allowance.amount) : t('noRate') },
          { label: t('signal.label'), value: t(`signal.${signal}`), color: SIGNAL_INKS[signal] },
        ]}
      />
      <LiveRoute />
      <GapBanner gaps={reading?.gaps} />
      {!halted && <AccessBanner driving />}
    </>
  );
}
