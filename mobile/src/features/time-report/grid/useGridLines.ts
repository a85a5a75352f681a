import { type GridLine, gridLines, type TimeRow } from '@hourwell/domain/time-report';
import { useMemo } from 'react';
import { useDraft } from '../../../store/useDraft';

/** The grid's columns: those that hold time, and those that the person keeps from period to period. */
export function useGridLines(rows: readonly TimeRow[], editable: boolean) {
  const [kept, setKept] = useDraft<GridLine[]>('time-report/columns');
  const listed = JSON.stringify(gridLines([...rows, ...((editable && kept) || [])]));
  // Each line keeps its identity while the hours change, so the cells are not redrawn.
  const lines = useMemo((): GridLine[] => JSON.parse(listed), [listed]);
  return {
    lines,
    add: (line: GridLine) => setKept([...(kept ?? []), line]),
    hasEmpty: lines.length > gridLines(rows).length,
    hideEmpty: () => setKept(gridLines(rows)),
  };
}
