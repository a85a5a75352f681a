import type { BalanceKind } from '@hourwell/domain/balances';
import { defineScreen } from '../../navigation/defineScreen';
import type { Feature } from '../Feature';
import { BalanceDetailScreen } from './BalanceDetailScreen';
import { BalancesOnDateScreen } from './BalancesOnDateScreen';
import { BalancesScreen } from './BalancesScreen';
import { balanceTexts } from './balanceTexts';
import { statementTexts } from './statement/statementTexts';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Balances: undefined;
      BalanceDetail: { balance: BalanceKind };
      BalancesOnDate: undefined;
    }
  }
}

export const balancesFeature: Feature = {
  texts: [balanceTexts, statementTexts],
  screens: [
    defineScreen('Balances', BalancesScreen, balanceTexts, 'title'),
    defineScreen('BalanceDetail', BalanceDetailScreen, balanceTexts, 'title'),
    defineScreen('BalancesOnDate', BalancesOnDateScreen, balanceTexts, 'onDate.title'),
  ],
};
