import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsInView } from '../../data/useIsInView';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/useTexts';
import { useServices } from '../../providers/AppContext';
import type { CameraWait, Shutter } from '../../services/receipts';
import { Button, EmptyState, IconButton, makeStyles, Row, Spinner, Tappable, useHaptic } from '../../ui';
import { CaptureFrame, CaptureTool } from './CaptureFrame';
import { FramingGuide } from './FramingGuide';
import { receiptTexts } from './receiptTexts';
import { useCameraPermission } from './useCameraPermission';
import type { Capture } from './useCapture';

interface CameraStepProps {
  capture: Capture;
  torch: boolean;
  onTorch(on: boolean): void;
}

export function CameraStep({ capture, torch, onTorch }: CameraStepProps) {
  const t = useTexts(receiptTexts);
  const common = useTexts(commonTexts);
  const styles = useStyles();
  const haptic = useHaptic();
  const inView = useIsInView();
  const { Viewfinder } = useServices().camera;
  const { permission, inForeground, allow } = useCameraPermission();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraWait | { hasTorch: boolean }>('starting');
  const [failed, setFailed] = useState(false);
  const { busy, picking, sentCount } = capture;
  // On iOS the gallery is a sheet over this screen, behind which the camera and its torch would stay on.
  const showsCamera = permission === 'granted' && !failed && !picking;
  const ready = showsCamera && typeof camera === 'object';

  const obstacle =
    (permission === 'denied' && {
      title: t('camera.denied'),
      action: { label: t('camera.allow'), onPress: allow },
    }) ||
    (failed && {
      title: t('camera.failed'),
      action: { label: common('retry'), onPress: () => setFailed(false) },
    });

  function shoot() {
    haptic('tap');
    if (shutter.current) capture.take(shutter.current);
  }

  const torchButton = ready && camera.hasTorch && (
    <IconButton
      icon={torch ? 'flashlight' : 'flashlight-off'}
      variant={torch ? 'filled' : 'bare'}
      label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
      onPress={() => onTorch(!torch)}
    />
  );

  const controls = (
    <>
      <Row>
        <CaptureTool icon="images" label={t('camera.gallery')} disabled={busy} onPress={capture.pick} />
        <Tappable
          aria-label={t('camera.take')}
          feedback="shrink"
          disabled={!ready || busy}
          onPress={shoot}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Tappable>
        {capture.single ? (
          <CaptureTool icon="inbox" label={t('camera.inbox')} disabled={busy} onPress={capture.showInbox} />
        ) : (
          <CaptureTool
            icon="pencil"
            label={t('camera.byHand')}
            disabled={busy}
            onPress={capture.enterByHand}
          />
        )}
      </Row>
      {sentCount > 0 && (
        <Button
          variant="tinted"
          icon="check"
          label={t('camera.finish', { count: sentCount })}
          onPress={capture.showInbox}
        />
      )}
    </>
  );

  return (
    <CaptureFrame title={t('camera.title')} onClose={capture.close} corner={torchButton} controls={controls}>
      {picking && (
        <View style={styles.centred}>
          <Spinner size="large" />
        </View>
      )}
      {obstacle && !picking && (
        <ScrollView contentContainerStyle={styles.centred}>
          <EmptyState icon="camera-off" tone="neutral" message={t('camera.alternatives')} {...obstacle} />
        </ScrollView>
      )}
      {showsCamera && (
        <>
          <Viewfinder
            ref={shutter}
            active={inView && inForeground}
            torch={torch}
            onReady={setCamera}
            onWaiting={setCamera}
            onError={() => setFailed(true)}
          />
          <FramingGuide hint={t(camera === 'interrupted' ? 'camera.interrupted' : 'camera.guide')} />
        </>
      )}
    </CaptureFrame>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  centred: { flexGrow: 1, justifyContent: 'center' },
  shutter: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterDisc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.text },
}));
