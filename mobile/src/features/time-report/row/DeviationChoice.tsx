import { formatMinutes } from '@hourwell/domain/minutes';
import { sharedMinutes, type Shift, shiftMinutes } from '@hourwell/domain/schedule';
import { clockTimesOf, ORDINARY } from '@hourwell/domain/time-report';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { Banner, Chips } from '../../../ui';
import { clockRange } from '../../schedule/shiftWords';
import { rowTexts } from './rowTexts';
import type { RowForm } from './useRowForm';

const IN_ADDITION = 'in-addition';

/** Whether a deviation replaces one of the day's shifts or adds to them. */
export function DeviationChoice({
  shifts,
  row: { form, values, preview },
}: {
  shifts: readonly Shift[];
  row: RowForm;
}) {
  const t = useTexts(rowTexts);
  const { zone } = useProfile().organisation;
  if (shifts.length === 0) return null;

  const replaced = shifts.find(({ id }) => id === values.replacesShiftId);
  const times = preview && clockTimesOf(preview.row, zone);
  const looksLikeAddition =
    replaced && (values.costing.timeCode !== ORDINARY || (!!times && sharedMinutes(times, replaced) === 0));

  function choose(choice: string) {
    form.setValue('replacesShiftId', choice === IN_ADDITION ? null : choice);
    if (choice !== IN_ADDITION || !replaced) return;
    // What the form took from the shift describes the shift, and not the time added to it.
    const taken = {
      start: replaced.start,
      end: replaced.end,
      break: String(replaced.breakMinutes),
      hours: formatMinutes(shiftMinutes(replaced)),
    };
    for (const field of ['start', 'end', 'break', 'hours'] as const)
      if (values[field] === taken[field]) form.setValue(field, '');
  }
  const options = shifts.map((shift) => ({
    value: shift.id,
    label: t('insteadOf', { times: clockRange(shift) }),
  }));
  return (
    <>
      <Chips
        label={t('deviation')}
        options={[...options, { value: IN_ADDITION, label: t('inAddition') }]}
        value={values.replacesShiftId ?? IN_ADDITION}
        onChange={choose}
      />
      {looksLikeAddition && <Banner tone="warning" message={t('losesShift')} />}
    </>
  );
}
