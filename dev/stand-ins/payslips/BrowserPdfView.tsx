import type { PdfViewProps } from '@hourwell/mobile/src/services/payslips';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useRef } from 'react';

/** Each page as a picture, named by its text. */
async function drawPages(uri: string) {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ data: await (await fetch(uri)).arrayBuffer(), isEvalSupported: false })
    .promise;
  const pages = Array.from({ length: pdf.numPages }, async (_, index) => {
    const page = await pdf.getPage(index + 1);
    const viewport = page.getViewport({ scale: 2 });
    const { items } = await page.getTextContent();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: items.map((item) => ('str' in item ? item.str : '')).join(' '),
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    await page.render({ canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D, viewport })
      .promise;
    return canvas;
  });
  return Promise.all(pages).finally(() => pdf.destroy());
}

export function BrowserPdfView({ uri, onError }: PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  useEffect(() => {
    drawPages(uri).then((pages) => container.current?.replaceChildren(...pages), onError);
  }, [uri, onError]);
  return <div ref={container} tabIndex={0} style={{ flex: 1, overflow: 'auto' }} />;
}
