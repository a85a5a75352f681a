import { formatMinutes } from '@hourwell/domain/minutes';
import { isOpen, type TimeRow, type Timesheet } from '@hourwell/domain/time-report';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListRow, RowGroup, Text } from '../../../ui';
import { scheduleTexts } from '../../schedule/scheduleTexts';
import { dotted } from '../../schedule/shiftWords';
import { timeReportTexts } from '../timeReportTexts';
import { useReportWords } from '../useReportWords';

const ICONS = { punch: 'timer', stated: 'pencil', manual: 'pencil', schedule: 'calendar-check' } as const;

interface RowListProps {
  sheet: Timesheet;
  rows: readonly TimeRow[];
  /** For rows of several dates. */
  dated?: boolean;
}

export function RowList({ sheet, rows, dated }: RowListProps) {
  const t = useTexts(timeReportTexts);
  const schedule = useTexts(scheduleTexts);
  const words = useReportWords();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { periodStart, dimensionValues } = sheet.report;
  return (
    <RowGroup>
      {rows.map((row) => {
        const heldElsewhere = sheet.elsewhere.includes(row);
        const notes = [words.costing(row, dimensionValues), row.comment].filter(Boolean).join('\n');
        const open = () =>
          navigation.navigate('TimeReportRow', { date: row.date, periodStart, rowId: row.id });
        return (
          <ListRow
            key={row.id}
            icon={heldElsewhere ? 'history' : ICONS[row.source]}
            title={dotted(dated && format.day(row.date), words.row(row))}
            subtitle={dotted(
              t(heldElsewhere ? 'row.correction' : `row.${row.source}`),
              row.breakMinutes > 0 && schedule('break', { length: row.breakMinutes }),
            )}
            value={formatMinutes(row.minutes)}
            onPress={isOpen(sheet) && !heldElsewhere ? open : undefined}
          >
            {!!notes && <Text variant="small">{notes}</Text>}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
