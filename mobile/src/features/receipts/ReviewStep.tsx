import { useTexts } from '../../i18n/useTexts';
import { Button, Row, SideBySide } from '../../ui';
import { CaptureFrame, CaptureTool } from './CaptureFrame';
import { ReceiptPhoto } from './ReceiptPhoto';
import { receiptTexts } from './receiptTexts';
import type { Capture } from './useCapture';

export function ReviewStep({
  capture,
  review,
}: {
  capture: Capture;
  review: NonNullable<Capture['review']>;
}) {
  const t = useTexts(receiptTexts);
  const { busy } = capture;
  const controls = (
    <>
      <Row>
        <CaptureTool icon="camera" label={t('camera.retake')} disabled={busy} onPress={review.retake} />
        <CaptureTool icon="crop" label={t('camera.crop')} disabled={busy} onPress={review.crop} />
        <CaptureTool icon="rotate-cw" label={t('camera.rotate')} disabled={busy} onPress={review.rotate} />
      </Row>
      <SideBySide>
        {!capture.single && (
          <Button variant="tinted" label={t('camera.another')} disabled={busy} onPress={review.takeAnother} />
        )}
        <Button label={t('camera.use')} disabled={busy} onPress={review.accept} />
      </SideBySide>
    </>
  );
  return (
    <CaptureFrame title={t('camera.check')} onClose={capture.close} controls={controls}>
      <ReceiptPhoto key={review.id} id={review.id} />
    </CaptureFrame>
  );
}
