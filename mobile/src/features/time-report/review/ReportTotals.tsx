import { formatMinutes, formatSignedMinutes } from '@hourwell/domain/minutes';
import { lineKey, PLAIN_LINE } from '@hourwell/domain/time-report';
import { useTexts } from '../../../i18n/useTexts';
import { Card, KeyValue } from '../../../ui';
import type { Report } from '../useReport';
import { useReportWords } from '../useReportWords';
import { reviewTexts } from './reviewTexts';

export function ReportTotals({ report: { sheet, review, keepsFlex } }: { report: Report }) {
  const t = useTexts(reviewTexts);
  const words = useReportWords();
  const lines = review.lines.every((line) => lineKey(line) === lineKey(PLAIN_LINE)) ? [] : review.lines;
  return (
    <Card>
      {lines.map((line) => (
        <KeyValue
          key={lineKey(line)}
          label={words.line(line, sheet.report.dimensionValues)}
          value={formatMinutes(line.minutes)}
        />
      ))}
      <KeyValue total label={t('worked')} value={formatMinutes(review.workedMinutes)} />
      {review.absentMinutes > 0 && (
        <KeyValue label={t('absent')} value={formatMinutes(review.absentMinutes)} />
      )}
      <KeyValue label={t('scheduled')} value={formatMinutes(review.targetMinutes)} />
      {keepsFlex && (
        <KeyValue
          label={t('flex')}
          hint={review.corrections.length > 0 ? t('flexWithoutCorrections') : null}
          value={formatSignedMinutes(review.flexMinutes)}
          color={review.flexMinutes < 0 ? 'danger' : undefined}
        />
      )}
    </Card>
  );
}
