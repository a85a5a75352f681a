import { formatMinutes } from '@hourwell/domain/minutes';
import { type PunchChoice, type PunchSuggestion, totalMinutes, workedOn } from '@hourwell/domain/time-report';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Button, Card, Row, Text } from '../../../ui';
import { clockRange } from '../../schedule/shiftWords';
import { timeReportTexts } from '../timeReportTexts';
import { type Report, useEdit } from '../useReport';

/** Punched time that does not count yet. Each answer says what the day then comes to. */
export function SuggestionCard({ report, suggestion }: { report: Report; suggestion: PunchSuggestion }) {
  const t = useTexts(timeReportTexts);
  const format = useFormat();
  const edit = useEdit(report);
  const { date, pairs, choices } = suggestion;
  const answer = (choice: PunchChoice) =>
    edit({ kind: 'punches', date, ids: pairs.map(({ id }) => id), choice });
  const answers = [
    ...choices,
    { choice: 'dismiss', total: totalMinutes(workedOn(report.sheet, date)) } as const,
  ];
  return (
    <Card stripe="info">
      <Row>
        <Text variant="strong" grow>
          {t('suggestion.title', { day: format.date(date) })}
        </Text>
        <Text variant="strong" tabular>
          {formatMinutes(totalMinutes(pairs))}
        </Text>
      </Row>
      <Text variant="small" color="muted">
        {t('suggestion.message', { times: pairs.map(clockRange).join(', ') })}
      </Text>
      <Row wrap>
        {answers.map(({ choice, total }) => (
          <Button
            key={choice}
            size="small"
            variant={choice === 'replace' ? 'tinted' : 'outlined'}
            label={t(`suggestion.${choice}`, { total })}
            onPress={() => answer(choice)}
          />
        ))}
      </Row>
    </Card>
  );
}
