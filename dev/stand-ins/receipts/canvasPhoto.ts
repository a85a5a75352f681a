import type { Photo, PhotoSize } from '@hourwell/mobile/src/services/receipts';
import { askForCrop } from './askForCrop';

export function draw({ width, height }: PhotoSize, paint: (context: CanvasRenderingContext2D) => void) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  paint(context);
  return canvas;
}

export function canvasPhoto(source: HTMLCanvasElement | ImageBitmap): Photo {
  const { width, height } = source;
  const scaled = (size: PhotoSize) =>
    draw(size, (context) => context.drawImage(source, 0, 0, size.width, size.height));
  return {
    width,
    height,
    toJpeg: async (size, quality) =>
      scaled(size)
        .toDataURL('image/jpeg', quality / 100)
        .replace(/^.*?,/, ''),
    rotate: async () =>
      canvasPhoto(
        draw({ width: height, height: width }, (context) => {
          context.rotate(Math.PI / 2);
          context.drawImage(source, 0, -height);
        }),
      ),
    async crop(labels) {
      const area = await askForCrop(scaled(source), labels);
      return area && canvasPhoto(draw(area, (context) => context.drawImage(source, -area.x, -area.y)));
    },
  };
}
