import type { BalanceSummary } from '@hourwell/domain/balances';
import { yearOf } from '@hourwell/domain/calendar';
import { formatMinutes, formatSignedMinutes } from '@hourwell/domain/minutes';
import { useTexts } from '../../../i18n/useTexts';
import { KeyValue, ProgressBar, Stack, Text } from '../../../ui';
import { balanceTexts } from '../balanceTexts';
import { Headline } from './Headline';

export function OvertimeFigures({ summary: { overtime, warnings, asOf } }: { summary: BalanceSummary }) {
  const t = useTexts(balanceTexts);

  function meter(span: 'month' | 'year', label: string, used: number, limit: number | null) {
    if (limit === null) return <KeyValue label={label} value={formatMinutes(used)} />;
    const warning = warnings.find((one) => one.kind === 'overtime' && one.span === span);
    const tone = warning && (warning.urgent ? 'danger' : 'warning');
    return (
      <Stack gap="xs">
        <KeyValue label={label} value={t('overtime.ofLimit', { used, limit })} color={tone} />
        <ProgressBar label={label} value={used / limit} tone={tone} />
      </Stack>
    );
  }

  return (
    <>
      <Stack gap="xxs">
        <Headline
          value={formatMinutes(overtime.value)}
          caption={t('overtime.inYear', { year: yearOf(asOf) })}
        />
        {overtime.unapproved !== 0 && (
          <Text variant="small" color="muted">
            {t('ofWhichUnapproved', { amount: formatSignedMinutes(overtime.unapproved) })}
          </Text>
        )}
      </Stack>
      {meter('month', t('overtime.thisMonth'), overtime.thisMonth, overtime.monthLimit)}
      {overtime.yearLimit !== null &&
        meter('year', t('overtime.thisYear'), overtime.value, overtime.yearLimit)}
    </>
  );
}
