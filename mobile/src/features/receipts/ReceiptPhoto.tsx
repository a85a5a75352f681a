import { space } from '@hourwell/theme';
import { memo, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { Banner, IconButton, Spinner } from '../../ui';
import { receiptTexts } from './receiptTexts';
import { useReceiptImage } from './useReceiptImage';
import { useZoom } from './useZoom';

function Zoomable({ uri, onError }: { uri: string; onError(): void }) {
  const t = useTexts(receiptTexts);
  const { gesture, style, onLayout, zoomed, toggle } = useZoom();
  return (
    <>
      <GestureDetector gesture={gesture} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View collapsable={false} style={styles.window} onLayout={onLayout}>
          <Animated.View style={[styles.fill, style]}>
            <Image
              accessible
              aria-label={t('photo.label')}
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode it at the frame's size, too coarse to zoom into.
              resizeMethod="none"
              onError={onError}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.corner}>
        <IconButton
          variant="card"
          icon={zoomed ? 'zoom-out' : 'zoom-in'}
          label={t(zoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
          onPress={toggle}
        />
      </View>
    </>
  );
}

/** A receipt's photo, from the phone or the server. It fills its parent. */
export const ReceiptPhoto = memo(function ReceiptPhoto({ id }: { id: string }) {
  const t = useTexts(receiptTexts);
  const common = useTexts(commonTexts);
  const { data: uri, error, refetch } = useReceiptImage(id);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);

  if (uri && uri !== brokenUri) return <Zoomable uri={uri} onError={() => setBrokenUri(uri)} />;
  const retry = { label: common('retry'), onPress: () => void refetch().then(() => setBrokenUri(null)) };
  return (
    <ScrollView contentContainerStyle={styles.waiting}>
      {uri || error ? (
        <Banner tone="neutral" icon="image" message={t('photo.notLoaded')} action={retry} />
      ) : (
        <Spinner />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
  waiting: { flexGrow: 1, justifyContent: 'center', padding: space.md },
});
