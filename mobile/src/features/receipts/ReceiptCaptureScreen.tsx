import { darkTheme } from '@hourwell/theme';
import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/defineScreen';
import { AlwaysDark } from '../../ui';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';
import { useCapture } from './useCapture';

export function ReceiptCaptureScreen({ route }: ScreenProps<'ReceiptCapture'>) {
  const capture = useCapture(route.params ?? {});
  const [torch, setTorch] = useState(false);
  return (
    <AlwaysDark>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.page}>
        {capture.review ? (
          <ReviewStep capture={capture} review={capture.review} />
        ) : (
          <CameraStep capture={capture} torch={torch} onTorch={setTorch} />
        )}
      </SafeAreaView>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: darkTheme.colors.page } });
