import type { Trip } from '@hourwell/domain/trips';
import { useShowError } from '../../data/useShowError';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSession } from '../../providers/SessionContext';
import { Button, useConfirm, useToast } from '../../ui';
import { formDraftKey } from './form/useTripForm';
import { queueTrip } from './tripOutbox';
import { tripTexts } from './tripTexts';

export function DeleteTripButton({ trip }: { trip: Trip }) {
  const t = useTexts(tripTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();

  async function remove() {
    const question = { title: t('detail.deleteTitle'), message: t('detail.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: common('delete'), destructive: true }))) return;
    await queueTrip(session, trip, { deleted: true });
    toast(t('detail.deleted'));
    navigation.goBack();
    await session.drafts.remove(formDraftKey(trip.id));
  }

  return (
    <Button
      variant="destructive"
      icon="trash-2"
      label={t('detail.delete')}
      onPress={() => void remove().catch(showError)}
    />
  );
}
