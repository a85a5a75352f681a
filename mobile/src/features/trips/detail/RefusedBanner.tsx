import type { RefusalData } from '@hourwell/domain/refusal';
import { useShowError } from '../../../data/useShowError';
import { commonTexts } from '../../../i18n/commonTexts';
import { useErrorText } from '../../../i18n/useErrorText';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSession } from '../../../providers/SessionContext';
import { Banner, useConfirm } from '../../../ui';
import { tripTexts } from '../tripTexts';

export function RefusedBanner({ tripId, refusal }: { tripId: string; refusal: RefusalData }) {
  const t = useTexts(tripTexts);
  const label = useTexts(commonTexts)('discard');
  const errorText = useErrorText();
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showError = useShowError();

  async function discard() {
    const question = { title: t('detail.discardTitle'), message: t('detail.discardMessage') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    navigation.goBack();
    await outbox.discard(tripId);
  }

  return (
    <Banner
      tone="danger"
      title={t('status.refused')}
      message={errorText(refusal)}
      action={{ label, onPress: () => void discard().catch(showError) }}
    />
  );
}
