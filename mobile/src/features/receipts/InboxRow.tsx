import type { Instant } from '@hourwell/domain/calendar';
import type { Receipt } from '@hourwell/domain/receipts';
import { Image, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { OutboxItem } from '../../outbox/OutboxKind';
import { Card, IconButton, ListRow, makeStyles, Row, Stack, StatusPill } from '../../ui';
import { receiptTexts } from './receiptTexts';
import { UploadProgress } from './UploadProgress';
import { useReceiptImage } from './useReceiptImage';

/** A receipt on the server, or a photo on its way there. */
export type InboxEntry = { id: string; takenAt: Instant } & (
  { receipt: Receipt; unsent?: undefined } | { unsent: OutboxItem; receipt?: undefined }
);

function Thumbnail({ uri }: { uri?: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.thumbnail}>
      {!!uri && <Image source={{ uri }} resizeMethod="resize" style={styles.fill} />}
    </View>
  );
}

const UnsentThumbnail = ({ id }: { id: string }) => <Thumbnail uri={useReceiptImage(id).data} />;

function Marks({ receipt: { ocrStatus, duplicateOf } }: { receipt: Receipt }) {
  const t = useTexts(receiptTexts);
  if (ocrStatus === 'done' && !duplicateOf) return null;
  return (
    <Row gap="xs" wrap>
      {ocrStatus === 'pending' && <StatusPill tone="info" label={t('inbox.reading')} />}
      {ocrStatus === 'failed' && <StatusPill tone="neutral" label={t('inbox.notRead')} />}
      {duplicateOf && <StatusPill tone="warning" label={t('inbox.duplicate')} />}
    </Row>
  );
}

export function InboxRow({
  entry,
  onOpen,
  onDelete,
}: {
  entry: InboxEntry;
  onOpen(): void;
  onDelete(): void;
}) {
  const t = useTexts(receiptTexts);
  const format = useFormat();
  const styles = useStyles();
  const { id, takenAt, receipt, unsent } = entry;
  const { merchant, date, total } = receipt?.fields ?? {};
  const title = merchant ?? format.dayAndTime(takenAt);
  return (
    <Card flush>
      <Row gap="none" style={styles.row}>
        <Stack grow>
          <ListRow
            title={title}
            subtitle={[date && format.date(date), total && format.money(total)].filter(Boolean).join(' · ')}
            leading={receipt ? <Thumbnail uri={receipt.thumbnailUri} /> : <UnsentThumbnail id={id} />}
            chevron={false}
            onPress={onOpen}
          >
            {receipt ? <Marks receipt={receipt} /> : <UploadProgress item={unsent} />}
          </ListRow>
        </Stack>
        <IconButton
          icon="trash-2"
          color="muted"
          label={t('inbox.deleteNamed', { name: title })}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: { paddingRight: space.sm },
  fill: { flex: 1 },
  thumbnail: {
    width: 48,
    height: 60,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.recess,
  },
}));
