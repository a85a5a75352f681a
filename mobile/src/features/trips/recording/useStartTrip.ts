import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { useShowError } from '../../../data/useShowError';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useProfile } from '../../../providers/SessionContext';
import { useConfirm } from '../../../ui';
import { canRecord } from './AccessState';
import { recordingTexts } from './recordingTexts';
import { useRecorder } from './useRecorder';

/** The Start trip button. The first time, it says why location is needed before the phone asks. */
export function useStartTrip() {
  const t = useTexts(recordingTexts);
  const recorder = useRecorder();
  const access = useStore(recorder.gate.store);
  const profile = useProfile();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showError = useShowError();

  async function start() {
    let state = await recorder.gate.check();
    const why = { title: t('why.title'), message: t('why.message'), confirmLabel: t('why.confirm') };
    if (state === 'unasked' && (await confirm(why))) state = await recorder.gate.ask();
    if (!canRecord(state)) return;
    const started = recorder.start({ id: uuid(), userId: profile.id, zone: profile.organisation.zone });
    navigation.navigate('LiveTrip');
    await started;
  }

  return {
    label: t('start'),
    disabled: access !== null && access !== 'unasked' && !canRecord(access),
    onPress: () => void start().catch(showError),
  };
}
