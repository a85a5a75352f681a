import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { useSignOut } from '../../providers/AppContext';
import { useSession } from '../../providers/SessionContext';
import { Button, useConfirm } from '../../ui';
import { settingsTexts } from './texts';

export function SignOutButton() {
  const t = useTexts(settingsTexts);
  const confirm = useConfirm();
  const signOut = useSignOut();
  const { outbox } = useSession();
  const count = useOutboxItems().length;

  const question =
    count > 0
      ? {
          title: t('unsent.title', { count }),
          message: `${t('unsent.message')}\n\n${t('consequence')}`,
          confirmLabel: t('unsent.confirm'),
          cancelLabel: t('unsent.stay'),
        }
      : { title: t('question'), message: t('consequence'), confirmLabel: t('signOut') };

  async function ask() {
    void outbox.flush();
    if (await confirm({ ...question, destructive: true })) await signOut();
  }

  return <Button label={t('signOut')} icon="log-out" variant="destructive" onPress={ask} />;
}
