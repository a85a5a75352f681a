import { listPayslips } from '@hourwell/api/payslips';
import { dayOfMonth, yearOf } from '@hourwell/domain/calendar';
import type { Payslip } from '@hourwell/domain/payslips';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { DateTile, EmptyState, ListRow, sectionsBy, StatusPill } from '../../ui';
import { cacheNameOf } from './PayslipCache';
import { payslipTexts } from './texts';
import { useCachedNames } from './useCachedNames';

export function PayslipsScreen({ navigation }: ScreenProps<'Payslips'>) {
  const t = useTexts(payslipTexts);
  const format = useFormat();
  const query = usePagedRead(listPayslips, {});
  const cached = useCachedNames();

  const renderPayslip = (payslip: Payslip) => (
    <ListRow
      leading={
        <DateTile
          tone="accent"
          caption={format.shortMonth(payslip.payDate)}
          day={String(dayOfMonth(payslip.payDate))}
        />
      }
      title={format.month(payslip.payDate)}
      subtitle={t('netOf', { amount: format.money(payslip.net) })}
      onPress={() => navigation.navigate('Payslip', payslip)}
    >
      {cached.includes(cacheNameOf(payslip)) && (
        <StatusPill tone="success" icon="check" label={t('availableOffline')} />
      )}
    </ListRow>
  );

  return (
    <ReadList
      query={query}
      grouped
      sections={sectionsBy(query.data?.items ?? [], ({ payDate }) => String(yearOf(payDate)))}
      keyOf={({ id }) => id}
      renderItem={renderPayslip}
      empty={
        <EmptyState
          icon="banknote"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: query.refetch }}
        />
      }
    />
  );
}
