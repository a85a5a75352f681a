import { escape } from 'es-toolkit';
import { type ReceiptLine, receiptLines, type ReceiptSketch } from './receiptLines';

export interface Shot {
  /** Degrees clockwise. */
  tilt?: number;
  /** Either makes the photo unreadable. */
  flaw?: 'dark' | 'blurred';
}

const PAPER_WIDTH = 620;
const MARGIN = 36;
const LINE_HEIGHT = 42;
const TABLE_MARGIN = 70;

function drawLine({ left, centre, right, large }: ReceiptLine, index: number): string {
  const y = MARGIN + (index + 1) * LINE_HEIGHT;
  const length = `${left ?? ''}${centre ?? ''}${right ?? ''}`.length;
  if (length === 0) {
    return `<path d="M${MARGIN} ${y - 9}H${PAPER_WIDTH - MARGIN}" stroke="#777" stroke-dasharray="8 6"/>`;
  }
  const size = Math.min(large ? 34 : 24, (1.6 * (PAPER_WIDTH - 2 * MARGIN)) / (length + 1));
  const text = (words: string | undefined, x: number, anchor: string) =>
    words ? `<text x="${x}" y="${y}" text-anchor="${anchor}">${escape(words)}</text>` : '';
  return `<g font-size="${size}" font-weight="${large ? 'bold' : 'normal'}">
    ${text(left, MARGIN, 'start')}${text(centre, PAPER_WIDTH / 2, 'middle')}${text(right, PAPER_WIDTH - MARGIN, 'end')}
  </g>`;
}

/** A receipt lying on a table. It needs no library, so that a browser can draw it on a canvas too. */
export function receiptSvg(receipt: ReceiptSketch | ReceiptLine[], { tilt = -1.5, flaw }: Shot = {}) {
  const lines = Array.isArray(receipt) ? receipt : receiptLines(receipt);
  const paperHeight = 2 * MARGIN + (lines.length + 0.5) * LINE_HEIGHT;
  const [cos, sin] = [Math.abs(Math.cos((tilt * Math.PI) / 180)), Math.abs(Math.sin((tilt * Math.PI) / 180))];
  const across = PAPER_WIDTH * cos + paperHeight * sin + 2 * TABLE_MARGIN;
  const down = PAPER_WIDTH * sin + paperHeight * cos + 2 * TABLE_MARGIN;
  const scale = Math.min(1, 1600 / Math.max(across, down));
  const [width, height] = [Math.round(across * scale), Math.round(down * scale)];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${across} ${down}">
    <filter id="blur"><feGaussianBlur stdDeviation="9"/></filter>
    <rect x="-2" y="-2" width="${across + 4}" height="${down + 4}" fill="#8a7560"/>
    <g ${flaw ? 'filter="url(#blur)"' : ''} transform="translate(${across / 2} ${down / 2}) rotate(${tilt}) translate(${-PAPER_WIDTH / 2} ${-paperHeight / 2})">
      <rect x="6" y="8" width="${PAPER_WIDTH}" height="${paperHeight}" opacity="0.25"/>
      <rect width="${PAPER_WIDTH}" height="${paperHeight}" fill="#f8f6f0"/>
      <g fill="#26262b" font-family="Liberation Mono, DejaVu Sans Mono, Menlo, Consolas, monospace">${lines.map(drawLine).join('')}</g>
    </g>
    <rect x="-2" y="-2" width="${across + 4}" height="${down + 4}" opacity="${flaw === 'dark' ? 0.88 : 0}"/>
  </svg>`;
  return { svg, width, height };
}
