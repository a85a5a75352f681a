import type { ReceiptServices } from '@hourwell/mobile/src/services/receipts';
import { canvasPhoto } from './canvasPhoto';

/** The browser's file chooser as the gallery. */
export const pickFiles: ReceiptServices['pickPhotos'] = (limit) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: limit > 1,
    });
    input.onchange = input.oncancel = () =>
      resolve(
        Array.from(input.files ?? [], (file) => async () => canvasPhoto(await createImageBitmap(file))).slice(
          0,
          limit,
        ),
      );
    input.click();
  });
