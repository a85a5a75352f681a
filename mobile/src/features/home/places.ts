import type { IconName } from '../../ui';

/** The screens that Home and More lead to. */
export const placeIcons = {
  Tasks: 'list-checks',
  Balances: 'scale',
  Absences: 'tree-palm',
  ReceiptCapture: 'camera',
  ReceiptInbox: 'receipt-text',
  Trips: 'car',
  Payslips: 'wallet',
  Colleagues: 'users',
  MyDetails: 'id-card',
  Settings: 'settings',
} satisfies Record<string, IconName>;

export type Place = keyof typeof placeIcons;
