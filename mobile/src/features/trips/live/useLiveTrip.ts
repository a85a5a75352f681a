import { dateAt } from '@hourwell/domain/calendar';
import { useStore } from 'zustand';
import { useNow } from '../../../providers/useNow';
import { canRecord } from '../recording/AccessState';
import { type Drive, drivenMs, isRunning, signalOf, standstillSince } from '../recording/Drive';
import { useRecorder } from '../recording/useRecorder';

/** A drive's figures, drawn anew each second. */
export function useLiveTrip(drive: Drive) {
  const recorder = useRecorder();
  const reading = useStore(recorder.store, (state) => state.reading);
  const access = useStore(recorder.gate.store);
  useNow(1000);
  const now = recorder.now();
  const running = isRunning(drive);
  const halted = running && access !== null && !canRecord(access);
  return {
    running,
    /** The trip is on, but location has been taken away. */
    halted,
    reading,
    date: dateAt(drive.segments[0]?.start ?? now, drive.zone),
    drivenMs: drivenMs(drive, now),
    signal: running && !halted ? (reading ? signalOf(reading, now) : 'searching') : ('off' as const),
    stillSince: reading && !halted ? standstillSince(drive, reading, now) : null,
  } as const;
}
