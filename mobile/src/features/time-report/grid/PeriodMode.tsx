import type { CalendarDate } from '@hourwell/domain/calendar';
import { isOpen } from '@hourwell/domain/time-report';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsInView } from '../../../data/useIsInView';
import { useShowError } from '../../../data/useShowError';
import { commonTexts } from '../../../i18n/commonTexts';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile, useSession } from '../../../providers/SessionContext';
import { Banner, Button, Section } from '../../../ui';
import { timeReportTexts } from '../timeReportTexts';
import type { Report } from '../useReport';
import { HoursGrid } from './HoursGrid';
import { NewLineSheet } from './NewLineSheet';
import { cellKey, saveTypedCells, typedCellsIn } from './typedCells';
import { useGridLines } from './useGridLines';

function RefusedCell({ periodStart }: { periodStart: CalendarDate }) {
  const t = useTexts(timeReportTexts);
  const format = useFormat();
  const errorText = useErrorText();
  const showError = useShowError();
  const common = useTexts(commonTexts);
  const { drafts } = useSession();
  const cell = useStore(drafts.store, (all) => typedCellsIn(all, periodStart).find(({ refusal }) => refusal));
  if (!cell) return null;
  return (
    <Banner
      tone="danger"
      title={t('grid.refused', { text: cell.text, day: format.date(cell.date) })}
      message={errorText(cell.refusal)}
      action={{ label: common('discard'), onPress: () => void drafts.remove(cellKey(cell)).catch(showError) }}
    />
  );
}

export function PeriodMode({ report }: { report: Report }) {
  const t = useTexts(timeReportTexts);
  const session = useSession();
  const { dimensionKinds } = useProfile().organisation;
  const { sheet, review } = report;
  const { periodStart } = sheet.report;
  const open = isOpen(sheet);
  const grid = useGridLines(
    review.days.flatMap(({ rows }) => rows),
    open,
  );
  const [adding, setAdding] = useState(false);
  const inView = useIsInView();

  // A cell that was never left, as when the app was closed on it, is saved when the grid comes or goes.
  useEffect(() => {
    const save = () => void saveTypedCells(session, periodStart).catch(() => undefined);
    if (!open || !inView) return;
    save();
    return save;
  }, [session, periodStart, open, inView]);

  const canAdd = open && dimensionKinds.length + sheet.timeCodes.length > 1;
  return (
    <>
      {open && <RefusedCell periodStart={periodStart} />}
      <Section
        title={t('row.hours')}
        action={
          canAdd ? { label: t('grid.addColumn'), icon: 'plus', onPress: () => setAdding(true) } : undefined
        }
        note={open ? t('grid.hint') : undefined}
      >
        <HoursGrid report={report} lines={grid.lines} />
      </Section>
      {grid.hasEmpty && <Button variant="bare" label={t('grid.hideEmpty')} onPress={grid.hideEmpty} />}
      {adding && <NewLineSheet onAdd={grid.add} onClose={() => setAdding(false)} />}
    </>
  );
}
