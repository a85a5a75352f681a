import { type BalanceSummary, numberOf } from '@hourwell/domain/balances';
import { dayOfMonth } from '@hourwell/domain/calendar';
import { useFormat } from '../../../i18n/useFormat';
import { useLanguage, useTexts } from '../../../i18n/useTexts';
import type { Navigation } from '../../../navigation/defineScreen';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DateTile, ListRow } from '../../../ui';
import { useAmountFormat } from '../useAmountFormat';
import type { Entry } from './entries';
import { explainEntry } from './explainEntry';
import { statementTexts } from './statementTexts';

function opener({ reason, dates }: Entry, navigation: Navigation) {
  if (reason.kind === 'absence') return () => navigation.navigate('AbsenceDetail', { id: reason.id });
  if (reason.kind === 'workday' || reason.kind === 'hours')
    return () => navigation.navigate('TimeReportDay', { date: dates.from });
  return undefined;
}

interface EntryRowProps {
  entry: Entry;
  summary: BalanceSummary;
  /** Under a month's heading, the row names its weekday and not its month. */
  underMonth?: boolean;
}

export function EntryRow({ entry, summary, underMonth }: EntryRowProps) {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const amounts = useAmountFormat();
  const policy = summary.vacation?.policy ?? { yearStart: '01-01' };
  const { title, detail } = explainEntry(entry, { t, language: useLanguage(), format, amounts, policy });
  const { balance, date, amount, state } = entry;
  return (
    <ListRow
      leading={
        <DateTile
          caption={underMonth ? format.weekday(date) : format.shortMonth(date)}
          day={String(dayOfMonth(date))}
        />
      }
      title={title}
      subtitle={detail}
      value={amounts.change(balance, amount)}
      valueColor={numberOf(amount) > 0 && balance !== 'overtime' ? 'success' : undefined}
      valueHint={state === 'settled' || state === 'provisional' ? null : t(`states.${state}`)}
      onPress={opener(entry, useAppNavigation())}
    />
  );
}
