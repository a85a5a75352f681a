import type { AbsenceType } from '@hourwell/domain/absence';
import type { IconName } from '../../ui';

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
