import { trigger } from 'react-native-haptic-feedback';
import type { Haptic } from '../../ui';

const effects = {
  tap: 'impactLight',
  select: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptic = (kind: Haptic) => trigger(effects[kind]);
