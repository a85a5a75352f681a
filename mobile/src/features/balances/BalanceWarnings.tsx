import { type BalanceWarning, numberOf } from '@hourwell/domain/balances';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { type Action, Banner } from '../../ui';
import { balanceTexts } from './balanceTexts';
import { useAmountFormat } from './useAmountFormat';

export function BalanceWarnings({ warnings }: { warnings: readonly BalanceWarning[] }) {
  const t = useTexts(balanceTexts);
  const format = useFormat();
  const amounts = useAmountFormat();
  const navigation = useAppNavigation();
  const apply = { label: t('apply'), onPress: () => navigation.navigate('NewAbsence') };

  function told(warning: BalanceWarning): { title: string; message: string; action?: Action } {
    switch (warning.kind) {
      case 'lapse': {
        const { days, toBook, lastDay } = warning;
        return {
          title: t('warnings.lapse', {
            count: numberOf(days),
            days: amounts.days(days),
            date: format.date(lastDay),
          }),
          message:
            toBook === days
              ? t('warnings.lapseAdvice')
              : t('warnings.lapseBehindOwn', { days: amounts.days(toBook) }),
          action: apply,
        };
      }
      case 'over-cap': {
        const { balance, excess, limit, date, outcome } = warning;
        return {
          title: t('warnings.overCap', { balance: t(`names.${balance}`), excess }),
          message: t(`warnings.outcomes.${outcome}`, { limit, date: format.date(date) }),
          action: apply,
        };
      }
      case 'under-floor':
        return {
          title: t('warnings.underFloor'),
          message: t('warnings.underFloorAdvice', { limit: warning.limit }),
        };
      case 'overtime':
        return {
          title: t(`warnings.overtime.${warning.span}`, { used: warning.used }),
          message: t('warnings.overtimeAdvice', { limit: warning.limit }),
        };
      case 'unreported': {
        const { count, first } = warning;
        return {
          title: t('warnings.unreported', { count }),
          message: t('warnings.unreportedAdvice', { count, date: format.date(first) }),
          action: {
            label: t('warnings.report'),
            onPress: () => navigation.navigate('TimeReportDay', { date: first }),
          },
        };
      }
      case 'open-punch':
        return {
          title: t('warnings.openPunch', { date: format.date(warning.date) }),
          message: t('warnings.openPunchAdvice'),
          action: { label: t('warnings.toPunch'), onPress: () => openTab(navigation, 'Home') },
        };
    }
  }

  return warnings.map((warning) => {
    const words = told(warning);
    return <Banner key={words.title} tone={warning.urgent ? 'danger' : 'warning'} {...words} />;
  });
}
