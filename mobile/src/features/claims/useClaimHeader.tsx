import { deleteClaim } from '@hourwell/api/claims';
import { useLayoutEffect, useState } from 'react';
import { useWrite } from '../../data/useWrite';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton, Row, useConfirm } from '../../ui';
import { claimTexts } from './claimTexts';

/** Puts Edit and Delete in the header of an open claim. */
export function useClaimHeader(id: string, editable: boolean) {
  const t = useTexts(claimTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [editing, setEditing] = useState(false);
  const { mutate, isPending } = useWrite(deleteClaim, {
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  useLayoutEffect(() => {
    async function remove() {
      const question = { title: t('deleteTitle'), message: t('deleteMessage') };
      if (await confirm({ ...question, confirmLabel: common('delete'), destructive: true })) mutate({ id });
    }
    const buttons = () => (
      <Row gap="none">
        <IconButton icon="pencil" label={t('edit')} onPress={() => setEditing(true)} />
        <IconButton icon="trash-2" label={t('delete')} disabled={isPending} onPress={remove} />
      </Row>
    );
    navigation.setOptions({ headerRight: editable ? buttons : undefined });
  }, [navigation, id, editable, isPending, t, common, confirm, mutate]);

  return { editing, stopEditing: () => setEditing(false) };
}
