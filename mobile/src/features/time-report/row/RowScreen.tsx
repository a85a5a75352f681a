import { addDays, type CalendarDate, laterDate } from '@hourwell/domain/calendar';
import { MAX_ROW_COMMENT, periodOf, plannedOn } from '@hourwell/domain/time-report';
import { ReadScreen } from '../../../components/ReadScreen';
import { commonTexts } from '../../../i18n/commonTexts';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { Banner, Button, DateField, Form, FormTextField, Screen } from '../../../ui';
import type { RowRoute } from '../routes';
import { type Report, useReport } from '../useReport';
import { CostingFields } from './CostingFields';
import { DeviationChoice } from './DeviationChoice';
import { rowTexts } from './rowTexts';
import { TimeFields } from './TimeFields';
import { useRowForm } from './useRowForm';

function RowEditor({ report: { sheet, balancesFrom }, place }: { report: Report; place: RowRoute }) {
  const t = useTexts(rowTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const row = useRowForm(sheet, place);
  const { form, values } = row;
  const period = periodOf(sheet.report);
  const correcting = place.date < period.from;

  function replaceableOn(date: CalendarDate) {
    const day = plannedOn(sheet, date);
    return day?.mode === 'discrepancy' && !correcting ? day.shifts : [];
  }
  function moveTo(date: CalendarDate) {
    if (values.replacesShiftId) form.setValue('replacesShiftId', replaceableOn(date)[0]?.id ?? null);
    form.setValue('date', date);
  }

  return (
    <Screen
      width="narrow"
      footer={<Button label={common('save')} loading={form.formState.isSubmitting} onPress={row.save} />}
    >
      {row.showsDraft && (
        <Banner
          tone="neutral"
          icon="pencil"
          message={t('draft')}
          action={{ label: t('startOver'), onPress: row.startOver }}
        />
      )}
      {correcting && <Banner message={t('correction', { period: format.range(period) })} />}
      <Form errorText={(field) => t(`errors.${field as 'hours' | 'start' | 'end' | 'break'}`)}>
        <DateField
          label={t('date')}
          value={values.date}
          onChange={moveTo}
          min={correcting ? balancesFrom : laterDate(period.from, balancesFrom)}
          max={correcting ? addDays(period.from, -1) : period.to}
        />
        <DeviationChoice shifts={replaceableOn(values.date)} row={row} />
        <TimeFields {...row} correcting={correcting} />
        <CostingFields value={values.costing} onChange={(costing) => form.setValue('costing', costing)} />
        <FormTextField
          control={form.control}
          name="comment"
          label={t('comment')}
          multiline
          maxLength={MAX_ROW_COMMENT}
        />
      </Form>
      {row.isStored && (
        <Button variant="destructive" icon="trash-2" label={t('delete')} onPress={row.remove} />
      )}
    </Screen>
  );
}

export function RowScreen({ route }: ScreenProps<'TimeReportRow'>) {
  const { query } = useReport(route.params.periodStart);
  if (query.data) return <RowEditor report={query.data} place={route.params} />;
  return (
    <ReadScreen query={query} width="narrow">
      {() => null}
    </ReadScreen>
  );
}
