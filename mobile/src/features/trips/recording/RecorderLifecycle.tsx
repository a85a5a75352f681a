import { useEffect, useEffectEvent } from 'react';
import { useShowError } from '../../../data/useShowError';
import { useTexts } from '../../../i18n/useTexts';
import { useServices } from '../../../providers/AppContext';
import { standstillSince } from './Drive';
import { recordingTexts } from './recordingTexts';
import { useRecorder } from './useRecorder';

const STANDSTILL = 'trip-standstill';

/** Keeps the recorder following the phone, and reminds a driver who seems to have forgotten to stop. */
export function RecorderLifecycle() {
  const t = useTexts(recordingTexts);
  const recorder = useRecorder();
  const { notifier } = useServices();
  const onError = useEffectEvent(useShowError());

  useEffect(() => {
    recorder.notice = { title: t('notice.title'), text: t('notice.text'), channelName: t('notice.channel') };
  }, [recorder, t]);

  useEffect(() => recorder.follow((error) => onError(error)), [recorder]);

  useEffect(() => {
    let reminded = false;
    // Timers sleep in the background. The fixes that keep coming are the clock.
    return recorder.store.subscribe(({ drive, reading }) => {
      const still = !!drive && !!reading && standstillSince(drive, reading, recorder.now()) !== null;
      if (still === reminded) return;
      reminded = still;
      if (!still) return void notifier.cancel(STANDSTILL);
      void notifier.show({
        id: STANDSTILL,
        title: t('standstill.title'),
        body: t('standstill.reminder'),
        channel: { id: 'trips', name: t('standstill.channel') },
        payload: '{}',
      });
    });
  }, [notifier, recorder, t]);

  return null;
}
