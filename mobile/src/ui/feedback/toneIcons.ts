import type { Tone } from '@hourwell/theme';
import type { IconName } from '../foundation/icons';

export const toneIcons: Record<Tone, IconName> = {
  accent: 'info',
  info: 'info',
  neutral: 'info',
  success: 'circle-check',
  warning: 'triangle-alert',
  danger: 'circle-alert',
};
