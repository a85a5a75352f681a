import type { Receipt } from '@hourwell/domain/receipts';
import { Refusal } from '@hourwell/domain/refusal';
import { useErrorText } from '../../i18n/useErrorText';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Card } from '../../ui';
import { receiptTexts } from './receiptTexts';
import { UploadProgress } from './UploadProgress';
import { isPending } from './useReading';
import type { ReceiptState } from './useReceipt';

function Outcome({ receipt, onRetake }: { receipt: Receipt; onRetake(): void }) {
  const t = useTexts(receiptTexts);
  const { merchant, date, total } = receipt.fields;
  if (merchant && date && total) return <Banner tone="accent" icon="sparkles" message={t('reading.done')} />;
  return (
    <Banner
      tone="warning"
      title={t(receipt.ocrStatus === 'failed' ? 'reading.failed' : 'reading.partial')}
      message={t(`reading.hints.${receipt.hint ?? 'none'}`)}
      action={receipt.hint ? { label: t('camera.retake'), onPress: onRetake } : undefined}
    />
  );
}

/** Tells how far a receipt has come, above the form that it fills in. */
export function ReadingNotice({ state, onRetake }: { state: ReceiptState; onRetake(): void }) {
  const t = useTexts(receiptTexts);
  const errorText = useErrorText();
  const { unsent, receipt, error } = state;
  if (unsent)
    return (
      <Card>
        <UploadProgress item={unsent} />
      </Card>
    );
  if (receipt && !isPending(receipt)) return <Outcome receipt={receipt} onRetake={onRetake} />;
  if (!error) return <Banner tone="info" icon="scan-line" message={t('reading.running')} />;
  return (
    <Banner
      tone="neutral"
      icon="hourglass"
      message={error instanceof Refusal ? errorText(error) : t('reading.slow')}
    />
  );
}
