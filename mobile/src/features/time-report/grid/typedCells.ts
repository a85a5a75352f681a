import type { CalendarDate } from '@hourwell/domain/calendar';
import { parseDuration } from '@hourwell/domain/minutes';
import { Refusal, type RefusalData } from '@hourwell/domain/refusal';
import { type GridLine, lineKey, timeRefusal } from '@hourwell/domain/time-report';
import type { Session } from '../../../store/Session';
import { saveEdit } from '../editOutbox';

export interface CellPlace {
  periodStart: CalendarDate;
  date: CalendarDate;
  line: GridLine;
}

/** What is typed in a cell. It is a draft from the first key until the outbox has it. */
export interface TypedCell extends CellPlace {
  text: string;
  refusal: RefusalData | null;
}

const prefixOf = (periodStart: CalendarDate) => `time-report/cell/${periodStart}/`;

export const cellKey = ({ periodStart, date, line }: CellPlace) =>
  prefixOf(periodStart) + date + lineKey(line);

export const typedCellsIn = (drafts: Record<string, unknown>, periodStart: CalendarDate) =>
  Object.entries(drafts).flatMap(([key, draft]) =>
    key.startsWith(prefixOf(periodStart)) ? (draft as TypedCell) : [],
  );

/** Moves a cell's text to the outbox. Refused text stays in the cell with its reason, and the promise rejects. */
export async function saveTypedCell(session: Session, place: CellPlace) {
  const { drafts } = session;
  const key = cellKey(place);
  const typed = drafts.get<TypedCell>(key);
  if (!typed) return;
  const isUntouched = () => drafts.get(key) === typed;
  try {
    const minutes = parseDuration(typed.text);
    if (typed.text.trim() && (minutes === null || minutes < 0)) throw timeRefusal('not-hours');
    await saveEdit(session, place.periodStart, { kind: 'cell', date: place.date, ...place.line, minutes });
    if (isUntouched()) await drafts.remove(key);
  } catch (error) {
    if (error instanceof Refusal && isUntouched())
      await drafts.set(key, { ...typed, refusal: error.toJSON() });
    throw error;
  }
}

/** Tries every cell of the period that still holds typed text, and rejects with the first refusal. */
export async function saveTypedCells(session: Session, periodStart: CalendarDate) {
  const errors: unknown[] = [];
  for (const typed of typedCellsIn(session.drafts.store.getState(), periodStart))
    await saveTypedCell(session, typed).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
