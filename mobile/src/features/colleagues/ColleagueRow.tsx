import type { Colleague, ColleagueStatus } from '@hourwell/domain/colleagues';
import { memo } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Avatar, ListRow, type Tone } from '../../ui';
import { colleagueTexts } from './texts';

const TONES: Record<ColleagueStatus, Tone> = {
  at_work: 'success',
  sick: 'warning',
  vacation: 'info',
  other_absence: 'neutral',
};

export const ColleagueRow = memo(function ColleagueRow({ name, status, until }: Colleague) {
  const t = useTexts(colleagueTexts);
  const format = useFormat();
  return (
    <ListRow
      leading={<Avatar name={name} tone={TONES[status]} />}
      title={name}
      subtitle={until && t('until', { date: format.date(until) })}
    />
  );
});
