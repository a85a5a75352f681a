import type { ShiftRequestDetail } from '@hourwell/api/shifts';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Card } from '../../ui';
import { ScheduleWeek } from '../schedule/ScheduleWeek';
import { ShiftHeading } from './ShiftHeading';
import { shiftTexts } from './shiftTexts';

/** A request as its approver sees it. */
export function ShiftRequestView({
  detail: { shift, obstacle, rivals, week },
}: {
  detail: ShiftRequestDetail;
}) {
  const t = useTexts(shiftTexts);
  const errorText = useErrorText();
  return (
    <>
      <Card>
        <ShiftHeading shift={shift} />
      </Card>
      {obstacle && <Banner tone="danger" title={t('cannotGrant')} message={errorText(obstacle)} />}
      {!obstacle && rivals > 0 && <Banner message={t('rivals', { count: rivals })} />}
      <ScheduleWeek title={t('theirWeek')} days={week} />
    </>
  );
}
