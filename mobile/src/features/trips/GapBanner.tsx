import { useTexts } from '../../i18n/useTexts';
import { type Action, Banner } from '../../ui';
import { tripTexts } from './tripTexts';

export function GapBanner({ gaps = 0, action }: { gaps?: number; action?: Action }) {
  const t = useTexts(tripTexts);
  if (gaps === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="map-pin-off"
      title={t('gaps.title', { count: gaps })}
      message={t('gaps.message')}
      action={action}
    />
  );
}
