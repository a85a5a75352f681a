import { rangeOver } from '@hourwell/domain/schedule';
import { datesOfEdit, openPeriodFor, type ReportProgress } from '@hourwell/domain/time-report';
import { commonTexts } from '../../i18n/commonTexts';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDiscard } from '../../outbox/useDiscard';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { useProfile } from '../../providers/SessionContext';
import { Banner } from '../../ui';
import { editOutbox } from './editOutbox';
import { entryOfEdit } from './row/rowValues';
import { timeReportTexts } from './timeReportTexts';

/** Edits that the server refused after the phone had accepted them. Each waits to be repaired or discarded. */
export function RefusedEdits({ progress }: { progress: ReportProgress }) {
  const t = useTexts(timeReportTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const { periods } = useProfile().organisation;
  const discard = useDiscard({ title: t('refused.discard'), message: t('refused.discardHint') });

  return useOutboxItems(editOutbox).map(({ id, payload, refusal }) => {
    if (!refusal) return null;
    const dates = rangeOver(datesOfEdit(payload.edit));
    const periodStart = openPeriodFor(dates.from, progress, periods).from;
    const repair = () =>
      navigation.navigate('TimeReportRow', { date: dates.from, periodStart, refusedId: id });
    return (
      <Banner
        key={id}
        tone="danger"
        title={t('refused.title', { dates: format.range(dates) })}
        message={errorText(refusal)}
        action={entryOfEdit(payload) ? { label: common('edit'), onPress: repair } : undefined}
        secondaryAction={discard(id)}
      />
    );
  });
}
