import { formatMinutes } from '@hourwell/domain/minutes';
import { isCorrection, isOpen, totalMinutes } from '@hourwell/domain/time-report';
import { useTexts } from '../../i18n/useTexts';
import { Section } from '../../ui';
import { RowList } from './day/RowList';
import { SuggestionCard } from './day/SuggestionCard';
import { timeReportTexts } from './timeReportTexts';
import type { Report } from './useReport';

/** The time on this report that belongs to dates of earlier ones. */
export function Corrections({ report }: { report: Report }) {
  const t = useTexts(timeReportTexts);
  const { sheet, review } = report;
  const suggestions = review.suggestions.filter((one) => isOpen(sheet) && isCorrection(one, sheet.report));
  if (review.corrections.length + suggestions.length === 0) return null;
  return (
    <Section
      title={t('corrections.title')}
      detail={formatMinutes(totalMinutes(review.corrections))}
      note={t('corrections.note')}
    >
      {review.corrections.length > 0 && <RowList sheet={sheet} rows={review.corrections} dated />}
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.date} report={report} suggestion={suggestion} />
      ))}
    </Section>
  );
}
