import { addDays, type CalendarDate, isWithin } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import { isOpen } from '@hourwell/domain/time-report';
import { ReadScreen } from '../../components/ReadScreen';
import { useShowError } from '../../data/useShowError';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useProfile, useSession, useToday } from '../../providers/SessionContext';
import { Button, Stepper } from '../../ui';
import { Corrections } from './Corrections';
import { DayMode } from './day/DayMode';
import { DiscrepancyMode } from './day/DiscrepancyMode';
import { PeriodMode } from './grid/PeriodMode';
import { saveTypedCells } from './grid/typedCells';
import { ReportNotices } from './ReportNotices';
import { ReportSummary } from './ReportSummary';
import { timeReportTexts } from './timeReportTexts';
import { useReport } from './useReport';
import { useReportWords } from './useReportWords';

const LAYOUTS = { day: DayMode, period: PeriodMode, discrepancy: DiscrepancyMode };

export function TimeReportScreen({ route, navigation }: ScreenProps<'TimeReport'>) {
  const t = useTexts(timeReportTexts);
  const words = useReportWords();
  const session = useSession();
  const showError = useShowError();
  const today = useToday();
  const date = route.params?.date ?? today;
  const { period, query } = useReport(date);

  const show = (next: CalendarDate | null) => navigation.setParams({ date: next === today ? null : next });
  const { periods } = useProfile().organisation;
  const step = (next: CalendarDate) => show(isWithin(today, periodAround(next, periods)) ? null : next);
  const review = () =>
    saveTypedCells(session, period.from).then(
      () => navigation.navigate('TimeReportReview', { date }),
      showError,
    );

  return (
    <ReadScreen
      hasFields
      query={query}
      header={
        <Stepper
          label={words.period(period)}
          onPress={date === today ? undefined : () => show(null)}
          previous={{
            label: t('previous'),
            disabled: query.data && period.from <= query.data.balancesFrom,
            onPress: () => step(addDays(period.from, -1)),
          }}
          next={{
            label: t('next'),
            disabled: period.from > today,
            onPress: () => step(addDays(period.to, 1)),
          }}
        />
      }
      footer={({ sheet, balancesFrom }) =>
        isOpen(sheet) &&
        period.from <= today &&
        balancesFrom <= period.to && <Button label={t('submitPeriod')} onPress={review} />
      }
    >
      {(report) => {
        const day = report.review.days.find((one) => one.date === date);
        const Layout = LAYOUTS[day?.mode ?? 'day'];
        return (
          <>
            <ReportSummary report={report} />
            <ReportNotices report={report} onShow={show} />
            {day && <Layout key={period.from} report={report} day={day} onPick={show} />}
            <Corrections report={report} />
          </>
        );
      }}
    </ReadScreen>
  );
}
