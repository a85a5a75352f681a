import type { BalanceKind } from '@hourwell/domain/balances';
import type { IconName } from '../../ui';

export const balanceIcons: Record<BalanceKind, IconName> = {
  flex: 'scale',
  vacation: 'tree-palm',
  comp: 'hourglass',
  overtime: 'clock-plus',
};
