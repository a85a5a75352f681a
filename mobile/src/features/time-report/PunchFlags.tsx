import { dateAt, type DateRange, isWithin } from '@hourwell/domain/calendar';
import { forgotToPunchOut, stateWithQueued } from '@hourwell/domain/punch';
import { useDeferredValue } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { useNow } from '../../providers/useNow';
import { Banner } from '../../ui';
import { punchOutbox } from '../punch/punchOutbox';
import { timeReportTexts } from './timeReportTexts';
import type { Report } from './useReport';

/** Punches on these dates that have made no row: open, forgotten, unsent or refused. */
export function PunchFlags({ report: { punch, sheet }, dates }: { report: Report; dates: DateRange }) {
  const t = useTexts(timeReportTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const now = useNow(60_000);
  // A punch shows on its own button first.
  const queue = useDeferredValue(useOutboxItems(punchOutbox));

  const unsent = queue.flatMap(({ payload, refusal }) => (refusal ? [] : payload));
  const refused = queue.flatMap(({ payload, refusal }) => (refusal ? payload : []));
  const state = stateWithQueued(punch, unsent);
  const flags = [
    ['refused', refused],
    ['unsent', unsent.filter(({ type }) => type === 'out')],
    [forgotToPunchOut(state, now) ? 'forgotten' : 'open', state?.type === 'in' ? [state] : []],
  ] as const;

  return flags.map(([flag, punches]) => {
    const first = punches.find(({ at }) => isWithin(dateAt(at, sheet.zone), dates));
    if (!first) return null;
    const message = t(`punches.${flag}`, {
      moment: format.dayAndTime(first.at),
      time: format.time(first.at),
    });
    if (flag === 'open' || flag === 'unsent')
      return <Banner key={flag} tone="accent" icon="timer" message={message} />;
    const action = { label: t('punches.repair'), onPress: () => openTab(navigation, 'Home') };
    return <Banner key={flag} tone="warning" message={message} action={action} />;
  });
}
