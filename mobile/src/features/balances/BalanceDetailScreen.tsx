import { getStatement } from '@hourwell/api/balances';
import { useLayoutEffect } from 'react';
import { ReadScreen } from '../../components/ReadScreen';
import { usePagedRead } from '../../data/usePagedRead';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { Columns, Stack } from '../../ui';
import { balanceTexts } from './balanceTexts';
import { BalanceCard } from './cards/BalanceCard';
import { LeaveYearCard } from './cards/LeaveYearCard';
import { ChartCard } from './chart/ChartCard';
import { Statement } from './statement/Statement';

export function BalanceDetailScreen({ route, navigation }: ScreenProps<'BalanceDetail'>) {
  const { balance } = route.params;
  const t = useTexts(balanceTexts);
  const query = usePagedRead(getStatement, { balance });
  useLayoutEffect(() => navigation.setOptions({ title: t(`names.${balance}`) }), [balance, navigation, t]);

  return (
    <ReadScreen query={query}>
      {({ items: lines, from, today }) => {
        if (!today) return null;
        const { summary, forecast } = today;
        const vacation = balance === 'vacation' && summary.vacation;
        const account = { balance, summary, lines, forecast };
        return (
          <Columns>
            <Stack gap="md">
              <Stack gap="sm">
                <BalanceCard balance={balance} summary={summary} />
                {lines.length + forecast.length > 0 && <ChartCard {...account} from={from} />}
              </Stack>
              {vacation && <LeaveYearCard year={vacation.thisYear} vacation={vacation} />}
              {vacation && vacation.nextYear && (
                <LeaveYearCard year={vacation.nextYear} vacation={vacation} />
              )}
            </Stack>
            <Statement {...account} paging={query} />
          </Columns>
        );
      }}
    </ReadScreen>
  );
}
