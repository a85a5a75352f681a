import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import type { OutboxItem } from '../../outbox/OutboxKind';
import { useOutboxProgress } from '../../outbox/useOutboxItems';
import { ProgressBar, Stack, Text } from '../../ui';
import { receiptTexts } from './receiptTexts';

/** Where a photo stands that the server does not have. */
export function UploadProgress({ item }: { item: OutboxItem }) {
  const t = useTexts(receiptTexts);
  const errorText = useErrorText();
  const share = useOutboxProgress(item.id);
  const waiting = item.refusal ? errorText(item.refusal) : t('upload.waiting');
  return (
    <Stack gap="xs">
      <Text variant="small" color={item.refusal ? 'danger' : 'muted'}>
        {share === null ? waiting : t('upload.running')}
      </Text>
      {share !== null && <ProgressBar value={share} label={t('upload.running')} />}
    </Stack>
  );
}
