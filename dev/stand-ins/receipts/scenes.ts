import { dateAt, instant } from '@hourwell/domain/calendar';
import type { ReceiptSketch } from '../../receipts/receiptLines';
import { receiptSvg, type Shot } from '../../receipts/receiptSvg';

type Scene = { label: string; receipt: Omit<ReceiptSketch, 'date'>; shot?: Shot };

const lunch: Scene['receipt'] = {
  merchant: 'Bistro Linden',
  items: [
    ['Dagens lunch', 145],
    ['Kaffe', 35],
  ],
};

/** What the pretend camera can be pointed at. */
export const scenes = {
  lunch: { label: 'Lunch, 180 SEK', receipt: lunch },
  hardware: {
    label: 'Hardware, 3 038,14 NOK, tilted',
    receipt: {
      merchant: 'Fjordby Jernvare',
      country: 'NO',
      items: [
        ['Multimeter', 2490],
        ['Kabel 25 m', 548.14],
      ],
    },
    shot: { tilt: 9 },
  },
  dinner: {
    label: 'Dinner, 46,50 EUR, sideways',
    receipt: {
      merchant: 'Gasthaus Elbblick',
      country: 'DE',
      items: [
        ['Fischteller', 38],
        ['Wasser', 8.5],
      ],
    },
    shot: { tilt: 90 },
  },
  dark: { label: 'Too dark to read', receipt: lunch, shot: { flaw: 'dark' } },
  blurred: { label: 'Too blurred to read', receipt: lunch, shot: { flaw: 'blurred' } },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof scenes;

export function sceneUri(name: SceneName) {
  const { receipt, shot }: Scene = scenes[name];
  const { svg } = receiptSvg({ ...receipt, date: dateAt(instant(Date.now()), 'Europe/Stockholm') }, shot);
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
