import type { Theme, Tone } from '@hourwell/theme';
import { makeStyles } from './makeStyles';
import { stylesOf } from './stylesOf';

/** A colour for words and icons. */
export type Ink = 'text' | 'muted' | 'onAccent' | Tone;

export const inkColor = ({ colors, tones }: Theme, ink: Ink) =>
  ink === 'text' || ink === 'muted' || ink === 'onAccent' ? colors[ink] : tones[ink].text;

export const useInkStyles = makeStyles(({ colors: { text, muted, onAccent }, tones }) => ({
  ...stylesOf({ text, muted, onAccent }, (color) => ({ color })),
  ...stylesOf(tones, (tone) => ({ color: tone.text })),
}));
