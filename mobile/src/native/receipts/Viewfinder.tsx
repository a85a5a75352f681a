import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../services/receipts';
import { nativePhoto } from './nativePhoto';

export function Viewfinder({ ref, active, torch, onReady, onWaiting, onError }: ViewfinderProps) {
  const camera = useRef<CameraRef>(null);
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
  const [interrupted, setInterrupted] = useState(false);
  // A stopped camera may never hear that its interruption has ended.
  if (interrupted && !active) setInterrupted(false);
  const live = active && running && !interrupted;

  useEffect(() => {
    if (live) onReady({ hasTorch: camera.current?.controller?.device.hasTorch ?? false });
    else onWaiting(interrupted ? 'interrupted' : 'starting');
  }, [live, interrupted, onReady, onWaiting]);

  // Android rejects a setting that a stop or a newer setting overtakes. Through the `torchMode` prop, that would
  // arrive as a failure of the camera.
  useEffect(() => {
    const controller = camera.current?.controller;
    if (live && controller?.device.hasTorch)
      controller.setTorchMode(torch ? 'on' : 'off').catch(() => undefined);
  }, [live, torch]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      // By position, a missing back camera is an error. As a device, it looks like one that is still loading.
      device="back"
      outputs={outputs}
      isActive={active}
      // Android's default preview supports no layering, which the rounded frame and the guide need.
      implementationMode="compatible"
      // Held flat over a table, a phone cannot tell which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onInterruptionStarted={(reason) =>
        setInterrupted(reason !== 'video-device-not-available-in-background')
      }
      onInterruptionEnded={() => setInterrupted(false)}
      onError={onError}
    />
  );
}
