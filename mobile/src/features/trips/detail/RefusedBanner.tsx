import type { RefusalData } from '@hourwell/domain/refusal';
import { useErrorText } from '../../../i18n/useErrorText';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDiscard } from '../../../outbox/useDiscard';
import { Banner } from '../../../ui';
import { tripTexts } from '../tripTexts';

export function RefusedBanner({ tripId, refusal }: { tripId: string; refusal: RefusalData }) {
  const t = useTexts(tripTexts);
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const discard = useDiscard({ title: t('detail.discardTitle'), message: t('detail.discardMessage') });

  return (
    <Banner
      tone="danger"
      title={t('status.refused')}
      message={errorText(refusal)}
      action={discard(tripId, () => navigation.goBack())}
    />
  );
}
