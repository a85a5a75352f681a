export const space = { none: 0, xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { xs: 6, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  field: 48,
  /** From this window width on, screens lay out for a tablet. */
  tablet: 720,
  /** The widest that a form or a single column of text grows. */
  narrow: 640,
  /** The widest that any screen's content grows. */
  wide: 1120,
} as const;

export const typography = {
  timer: { fontSize: 52, lineHeight: 60, fontWeight: '700', letterSpacing: -1 },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof typography;

export const shadow = {
  card: '0 2px 10px rgba(15, 23, 42, 0.04)',
  raised: '0 8px 24px rgba(2, 12, 16, 0.14)',
  glow: '0 6px 14px rgba(8, 140, 134, 0.35)',
} as const;

export const motion = {
  fast: 160,
  normal: 240,
  pulse: 750,
} as const;

export const disabledOpacity = 0.4;
