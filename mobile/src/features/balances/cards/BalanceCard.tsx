import type { BalanceKind, BalanceSummary } from '@hourwell/domain/balances';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Card } from '../../../ui';
import { balanceTexts } from '../balanceTexts';
import { BalanceWarnings } from '../BalanceWarnings';
import { BalanceHeading } from './BalanceHeading';
import { OvertimeFigures } from './OvertimeFigures';
import { TimeFigures } from './TimeFigures';
import { VacationFigures } from './VacationFigures';

interface BalanceCardProps {
  balance: BalanceKind;
  summary: BalanceSummary;
  onPress?(): void;
}

/** A balance with its warnings; nothing for one that the person's policy does not keep. */
export function BalanceCard({ balance, summary, onPress }: BalanceCardProps) {
  const t = useTexts(balanceTexts);
  const format = useFormat();
  const { asOf, flex, comp, vacation, underway } = summary;
  const figures = {
    flex: flex && <TimeFigures balance="flex" figures={flex} underway={underway} />,
    vacation: vacation && <VacationFigures figures={vacation} />,
    comp: <TimeFigures balance="comp" figures={comp} />,
    overtime: <OvertimeFigures summary={summary} />,
  }[balance];
  return (
    figures && (
      <>
        <Card gap="ms" onPress={onPress}>
          <BalanceHeading
            balance={balance}
            detail={t('asOf', { date: format.date(asOf) })}
            opens={!!onPress}
          />
          {figures}
        </Card>
        <BalanceWarnings warnings={summary.warnings.filter((warning) => warning.balance === balance)} />
      </>
    )
  );
}
