import { dateAt } from '@hourwell/domain/calendar';
import { useShowError } from '../../data/useShowError';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDiscard } from '../../outbox/useDiscard';
import { useProfile, useSession } from '../../providers/SessionContext';
import { Banner } from '../../ui';
import { punchTexts } from './punchTexts';
import { repairOf, sendAgain } from './repairPunch';
import { usePunchState } from './usePunchState';

/** Each punch that the server refused, with why and the way to put it right. */
export function RefusedPunches() {
  const t = useTexts(punchTexts);
  const format = useFormat();
  const errorText = useErrorText();
  const showError = useShowError();
  const navigation = useAppNavigation();
  const { outbox } = useSession();
  const { zone } = useProfile().organisation;
  const { state, refused } = usePunchState();
  const discard = useDiscard({ title: t('discard.title'), message: t('discard.message') });

  return refused.map((item) => {
    const { type, at } = item.payload;
    const repair = repairOf(item, state);
    function putRight() {
      if (repair === 'send-again') sendAgain(outbox, item).catch(showError);
      else if (repair === 'report-by-hand') navigation.navigate('TimeReportDay', { date: dateAt(at, zone) });
      else navigation.navigate('PunchTime', { refusedId: item.id });
    }
    return (
      <Banner
        key={item.id}
        tone="danger"
        title={t(`refused.${type}`, { time: format.dayAndTime(at) })}
        message={errorText(item.refusal)}
        action={{ label: t(`repair.${repair}`), onPress: putRight }}
        secondaryAction={discard(item.id)}
      />
    );
  });
}
