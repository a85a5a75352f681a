import { formatSignedMinutes, sumMinutes } from '@hourwell/domain/minutes';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Banner, ListRow, RowGroup, Stack } from '../../../ui';
import { DayTile } from '../../schedule/DayTile';
import { clockRange } from '../../schedule/shiftWords';
import { timeReportTexts } from '../timeReportTexts';
import { type Report, useEdit } from '../useReport';
import { reviewTexts } from './reviewTexts';

/** The days that submitting confirms as zero, and what that costs. */
export function UnreportedDays({ report }: { report: Report }) {
  const t = useTexts(reviewTexts);
  const general = useTexts(timeReportTexts);
  const navigation = useAppNavigation();
  const edit = useEdit(report);
  const days = report.review.unreported;
  if (days.length === 0) return null;
  const cost = sumMinutes(days.map((day) => day.unreportedMinutes));
  return (
    <Stack>
      <Banner
        tone="warning"
        title={t('unreported', { count: days.length })}
        message={t(report.keepsFlex ? 'costsFlex' : 'costsHours', { cost })}
        action={{
          label: general('fill'),
          onPress: () => edit({ kind: 'fill', dates: days.map(({ date }) => date) }),
        }}
      />
      <RowGroup>
        {days.map(({ date, shifts, unreportedMinutes }) => (
          <ListRow
            key={date}
            leading={<DayTile date={date} />}
            title={general('day.unreported')}
            subtitle={shifts.map(clockRange).join(', ')}
            value={formatSignedMinutes(-unreportedMinutes)}
            onPress={() => navigation.navigate('TimeReportDay', { date })}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
