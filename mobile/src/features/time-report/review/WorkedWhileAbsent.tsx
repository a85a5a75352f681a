import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Banner } from '../../../ui';
import type { Report } from '../useReport';
import { reviewTexts } from './reviewTexts';

export function WorkedWhileAbsent({ report }: { report: Report }) {
  const t = useTexts(reviewTexts);
  const format = useFormat();
  const dates = report.review.workedWhileAbsent.map(({ date }) => format.date(date)).join(', ');
  return dates ? <Banner tone="warning" message={t('workedWhileAbsent', { dates })} /> : null;
}
