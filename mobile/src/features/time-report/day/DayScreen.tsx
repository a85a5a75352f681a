import { ReadScreen } from '../../../components/ReadScreen';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { SkeletonList } from '../../../ui';
import { PunchFlags } from '../PunchFlags';
import { RefusedEdits } from '../RefusedEdits';
import { StatusNotice } from '../ReportNotices';
import { useReport } from '../useReport';
import { DayDetail } from './DayDetail';

export function DayScreen({ route }: ScreenProps<'TimeReportDay'>) {
  const { date } = route.params;
  return (
    <ReadScreen query={useReport(date).query} width="narrow" skeleton={<SkeletonList count={2} />}>
      {(report) => {
        const day = report.review.days.find((one) => one.date === date);
        return (
          <>
            <StatusNotice report={report} />
            <RefusedEdits progress={report.progress} />
            <PunchFlags report={report} dates={{ from: date, to: date }} />
            {day && <DayDetail report={report} day={day} />}
          </>
        );
      }}
    </ReadScreen>
  );
}
