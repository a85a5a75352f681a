import type { AbsenceStatus, AbsenceType } from '@hourwell/domain/absence';
import type { IconName, Tone } from '../../ui';

export const statusTones: Record<AbsenceStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  cancelled: 'neutral',
};

const ICONS: Record<AbsenceType['kind'], IconName> = {
  vacation: 'tree-palm',
  sick: 'thermometer',
  parental: 'baby',
  unpaid: 'calendar-x',
  other: 'calendar-off',
};

export const iconOf = ({ kind, draws }: AbsenceType): IconName =>
  draws === 'flex' || draws === 'comp' ? 'hourglass' : ICONS[kind];

export const changeIcons = { cancel: 'undo-2', sick: 'thermometer' } as const;
