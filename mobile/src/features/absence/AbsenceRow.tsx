import { type Absence, holdsDates, pendingChange } from '@hourwell/domain/absence';
import { statusTones } from '../../components/statusTones';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { ListRow, type ListRowProps, Text } from '../../ui';
import { iconOf } from './absenceLooks';
import { absenceTexts } from './absenceTexts';
import { shownSpans, useSpanText } from './useSpanText';

export function AbsenceRow({ absence, ...row }: { absence: Absence } & Pick<ListRowProps, 'onPress'>) {
  const t = useTexts(absenceTexts);
  const language = useLanguage();
  const spanText = useSpanText();
  return (
    <ListRow
      {...row}
      icon={iconOf(absence.type)}
      tone={holdsDates(absence) ? 'accent' : 'neutral'}
      title={absence.type.name[language]}
      subtitle={shownSpans(absence).map(spanText).join('\n')}
      chevron={false}
      status={{ tone: statusTones[absence.status], label: t(`status.${absence.status}`) }}
    >
      {pendingChange(absence) && (
        <Text variant="smallStrong" color="warning">
          {t('changePending')}
        </Text>
      )}
    </ListRow>
  );
}
