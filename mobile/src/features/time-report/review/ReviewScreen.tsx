import { isCorrection, isOpen, nextToSubmit, timeRefusal } from '@hourwell/domain/time-report';
import { ReadScreen } from '../../../components/ReadScreen';
import { useErrorText } from '../../../i18n/useErrorText';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { openTab } from '../../../navigation/useAppNavigation';
import { useProfile, useToday } from '../../../providers/SessionContext';
import { Banner, Button, Text, useToast } from '../../../ui';
import { Corrections } from '../Corrections';
import { SuggestionCard } from '../day/SuggestionCard';
import { PunchFlags } from '../PunchFlags';
import { RefusedEdits } from '../RefusedEdits';
import { StatusNotice } from '../ReportNotices';
import { timeReportTexts } from '../timeReportTexts';
import { type Report, useReport } from '../useReport';
import { useReportWords } from '../useReportWords';
import { ReportTotals } from './ReportTotals';
import { reviewTexts } from './reviewTexts';
import { UnreportedDays } from './UnreportedDays';
import { useSubmit } from './useSubmit';
import { WorkedWhileAbsent } from './WorkedWhileAbsent';

function Unfinished({ report }: { report: Report }) {
  const suggestions = report.review.suggestions.filter((one) => !isCorrection(one, report.sheet.report));
  return (
    <>
      <RefusedEdits progress={report.progress} />
      <WorkedWhileAbsent report={report} />
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.date} report={report} suggestion={suggestion} />
      ))}
      <Corrections report={report} />
      <UnreportedDays report={report} />
    </>
  );
}

export function ReviewScreen({ route, navigation }: ScreenProps<'TimeReportReview'>) {
  const t = useTexts(reviewTexts);
  const general = useTexts(timeReportTexts);
  const words = useReportWords();
  const errorText = useErrorText();
  const toast = useToast();
  const today = useToday();
  const { periods } = useProfile().organisation;
  const { period, query } = useReport(route.params.date);
  const due = query.data && nextToSubmit(query.data, query.data.progress, periods);
  const earlier = due && due.from < period.from ? due : null;
  const submission = useSubmit(() => {
    toast(t('submitted'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ReadScreen
      query={query}
      width="narrow"
      header={<Text variant="title">{words.period(period)}</Text>}
      footer={(report) =>
        isOpen(report.sheet) && (
          <Button
            label={t('submit')}
            icon="send"
            disabled={!!earlier}
            loading={submission.isPending}
            onPress={() => submission.mutate(report)}
          />
        )
      }
    >
      {(report) => (
        <>
          <StatusNotice report={report} />
          {earlier && (
            <Banner
              tone="danger"
              message={errorText(timeRefusal('submit-earlier-first', { ...earlier }))}
              action={{
                label: general('notice.openDue'),
                onPress: () => openTab(navigation, 'TimeReport', { date: earlier.to }),
              }}
            />
          )}
          <ReportTotals report={report} />
          {period.to > today && <Banner message={t('early', { to: period.to })} />}
          <PunchFlags report={report} dates={period} />
          {isOpen(report.sheet) && <Unfinished report={report} />}
        </>
      )}
    </ReadScreen>
  );
}
