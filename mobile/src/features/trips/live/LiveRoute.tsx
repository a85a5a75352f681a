import { useEffect, useState } from 'react';
import { useTexts } from '../../../i18n/useTexts';
import type { RecorderState } from '../recording/Recorder';
import { recordingTexts } from '../recording/recordingTexts';
import { useRecorder } from '../recording/useRecorder';
import { RouteCard } from '../route/RouteCard';

/** The last hour or two, so that drawing costs no more on a long drive. */
const POINTS_SHOWN = 1000;
const REDRAWS_PER_KM = 20;

const progressOf = ({ reading }: RecorderState) =>
  reading && Math.floor(reading.distanceKm * REDRAWS_PER_KM) + reading.gaps;

export function LiveRoute() {
  const t = useTexts(recordingTexts);
  const recorder = useRecorder();
  const [points, setPoints] = useState(() => recorder.route(POINTS_SHOWN));
  useEffect(
    () =>
      recorder.store.subscribe((state, before) => {
        if (progressOf(state) !== progressOf(before)) setPoints(recorder.route(POINTS_SHOWN));
      }),
    [recorder],
  );
  return <RouteCard size="live" points={points} absent={t('routeToCome')} />;
}
