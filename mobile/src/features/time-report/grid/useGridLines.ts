import { type GridLine, gridLines, type TimeRow } from '@hourwell/domain/time-report';
import { useEffect, useMemo } from 'react';
import { useDraft } from '../../../store/useDraft';

/** The grid's columns: each stays from period to period, until the person hides the empty ones. */
export function useGridLines(rows: readonly TimeRow[], editable: boolean) {
  const [kept, setKept] = useDraft<GridLine[]>('time-report/columns');
  const listed = JSON.stringify(gridLines([...rows, ...((editable && kept) || [])]));
  // Each line keeps its identity while the hours change, so the cells are not redrawn.
  const lines = useMemo((): GridLine[] => JSON.parse(listed), [listed]);
  useEffect(() => {
    if (editable) setKept(lines);
  }, [editable, lines, setKept]);
  return {
    lines,
    add: (line: GridLine) => setKept([...(kept ?? []), line]),
    hasEmpty: lines.length > gridLines(rows).length,
    hideEmpty: () => setKept(gridLines(rows)),
  };
}
