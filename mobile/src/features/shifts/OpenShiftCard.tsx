import type { ShiftOffer } from '@hourwell/api/shifts';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Button, Card, Icon, Row, StatusPill, Text, useLayout } from '../../ui';
import { clockRange } from '../schedule/shiftWords';
import { ShiftHeading } from './ShiftHeading';
import { shiftTexts } from './shiftTexts';
import { useShiftRequest } from './useShiftRequest';

const TONES = { pending: 'warning', denied: 'danger', granted: 'success' } as const;

export function OpenShiftCard({ offer, listedAt }: { offer: ShiftOffer; listedAt: number }) {
  const t = useTexts(shiftTexts);
  const errorText = useErrorText();
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const { shift, obstacle } = offer;
  const { request, busy, toggle } = useShiftRequest(offer, listedAt);
  const pending = request?.status === 'pending';
  const label = t(pending ? 'cancel' : 'request');
  const button = (pending || !obstacle) && (
    <Button
      size="small"
      variant={pending ? 'outlined' : 'tinted'}
      label={label}
      aria-label={`${label}, ${format.day(shift.date)} ${clockRange(shift)}`}
      loading={busy}
      onPress={toggle}
    />
  );
  return (
    <Card gap="ms">
      <ShiftHeading shift={shift} trailing={!hasLargeText && button}>
        {request && request.status !== 'cancelled' && (
          <StatusPill label={t(`status.${request.status}`)} tone={TONES[request.status]} />
        )}
      </ShiftHeading>
      {!!request?.comment && <Text variant="small">{request.comment}</Text>}
      {obstacle && (
        <Row>
          <Icon name="ban" size={16} color="muted" />
          <Text variant="small" color="muted" grow>
            {errorText(obstacle)}
          </Text>
        </Row>
      )}
      {hasLargeText && button}
    </Card>
  );
}
