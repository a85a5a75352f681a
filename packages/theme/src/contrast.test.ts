import { describe, expect, test } from 'vitest';
import { darkPalette, lightPalette } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the formula gives the ratios that WCAG defines', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette meets WCAG AA', (_name, { colors, tones }) => {
  test.each(['page', 'card', 'recess'])('all text can be read on the %s', (ground) => {
    for (const ink of [colors.text, colors.muted, ...Object.values(tones).map((tone) => tone.text)]) {
      expect(contrast(ink, colors[ground]), ink).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(Object.keys(tones))('text can be read on the %s tint', (tone) => {
    for (const ink of [colors.text, colors.muted, tones[tone].text]) {
      expect(contrast(ink, tones[tone].tint), ink).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('labels can be read on filled buttons and badges', () => {
    for (const fill of [colors.accent, ...Object.values(tones).map((tone) => tone.text)]) {
      expect(contrast(colors.onAccent, fill), fill).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['page', 'card'])('field outlines and chart colours stand out from the %s', (ground) => {
    for (const line of [colors.outline, ...Object.values(tones).map((tone) => tone.solid)]) {
      expect(contrast(line, colors[ground]), line).toBeGreaterThanOrEqual(3);
    }
  });
});
