import { useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../services/receipts';
import { nativePhoto } from './nativePhoto';

export function Viewfinder({ ref, active, torch, onReady, onError }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ targetResolution: CommonResolutions.QHD_4_3, containerFormat: 'jpeg' });
  const outputs = useMemo(() => [output], [output]);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const photo = await output.capturePhoto({ flashMode: 'off' }, {});
        try {
          return nativePhoto(await photo.toImageAsync());
        } finally {
          photo.dispose();
        }
      },
    }),
    [output],
  );

  const [running, setRunning] = useState(false);
  if (!device) return null;
  // Android refuses any torch setting, even off, on a camera that has no torch or is not running.
  const takesTorch = device.hasTorch && active && running;

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive={active}
      torchMode={takesTorch ? (torch ? 'on' : 'off') : undefined}
      // Held flat over a table, a phone cannot tell which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}
