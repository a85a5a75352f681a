import type { Theme, Tone } from '@hourwell/theme';

/** A colour for words and icons. */
export type Ink = 'text' | 'muted' | 'onAccent' | Tone;

export const inkColor = ({ colors, tones }: Theme, ink: Ink) =>
  ink === 'text' || ink === 'muted' || ink === 'onAccent' ? colors[ink] : tones[ink].text;
