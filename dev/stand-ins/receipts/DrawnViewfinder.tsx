import type { ViewfinderProps } from '@hourwell/mobile/src/services/receipts';
import { useImperativeHandle } from 'react';
import { canvasPhoto, draw } from './canvasPhoto';
import { sceneUri } from './scenes';
import { useCameraSettings } from './useCameraSettings';

/** Like a real camera's, the photo is larger than what is uploaded. */
const ENLARGEMENT = 2.5;

async function photograph(uri: string) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const [width, height] = [Math.round(image.width * ENLARGEMENT), Math.round(image.height * ENLARGEMENT)];
  return canvasPhoto(draw({ width, height }, (context) => context.drawImage(image, 0, 0, width, height)));
}

export function DrawnViewfinder({ ref, torch, onReady }: ViewfinderProps) {
  const { scene } = useCameraSettings();
  const uri = sceneUri(torch && scene === 'dark' ? 'lunch' : scene);
  useImperativeHandle(ref, () => ({ takePhoto: () => photograph(uri) }), [uri]);
  return (
    <img
      src={uri}
      alt=""
      onLoad={() => onReady({ hasTorch: true })}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        background: '#8a7560',
      }}
    />
  );
}
