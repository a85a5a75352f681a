import { useStore } from 'zustand';
import { useShowError } from '../../../data/useShowError';
import { useTexts } from '../../../i18n/useTexts';
import { Banner } from '../../../ui';
import { recordingTexts } from './recordingTexts';
import { useRecorder } from './useRecorder';

/** What stands in the way of recording, and the way forward. */
export function AccessBanner({ driving = false }: { driving?: boolean }) {
  const t = useTexts(recordingTexts);
  const { gate } = useRecorder();
  const state = useStore(gate.store);
  const showError = useShowError();
  if (state === null || state === 'always' || (!driving && (state === 'unasked' || state === 'while-in-use')))
    return null;

  const obstacle = state === 'unasked' ? 'denied' : state;
  const message = t(`access.${obstacle}.message`);
  const action = { label: t(`access.${obstacle}.action`), onPress: () => void gate.ask().catch(showError) };
  if (obstacle === 'while-in-use') return <Banner icon="map-pin" message={message} action={action} />;
  return driving ? (
    <Banner
      tone="danger"
      icon="map-pin-off"
      title={t('revoked.title')}
      message={`${t('revoked.message')} ${message}`}
      action={action}
    />
  ) : (
    <Banner
      tone="warning"
      icon="map-pin-off"
      title={t(`access.${obstacle}.title`)}
      message={`${message} ${t('byHandWorks')}`}
      action={action}
    />
  );
}
