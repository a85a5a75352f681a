export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface ToneColors {
  /** Dots, bars, stripes and chart lines. */
  solid: string;
  /** The ground of pills, banners and icon tiles. */
  tint: string;
  /** Words and icons, on the tint or on any plain ground. */
  text: string;
}

export interface Palette {
  colors: {
    page: string;
    card: string;
    recess: string;
    text: string;
    muted: string;
    hairline: string;
    /** The edge of a field or another control. */
    outline: string;
    accent: string;
    /** Words and icons on a filled button. */
    onAccent: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  colors: {
    page: '#F6F8FA',
    card: '#FFFFFF',
    recess: '#EBF0F3',
    text: '#0F172A',
    muted: '#546378',
    hairline: '#E1E8ED',
    outline: '#7F8DA0',
    accent: '#08736F',
    onAccent: '#FFFFFF',
    scrim: 'rgba(15, 23, 42, 0.45)',
  },
  tones: {
    accent: { solid: '#08736F', tint: '#DFF3F1', text: '#08736F' },
    success: { solid: '#059669', tint: '#D9F7E8', text: '#046C4E' },
    warning: { solid: '#C96A05', tint: '#FDF3D8', text: '#9A4708' },
    danger: { solid: '#DC2626', tint: '#FEE6E6', text: '#B91C1C' },
    info: { solid: '#6366F1', tint: '#E6EBFF', text: '#4338CA' },
    neutral: { solid: '#748399', tint: '#EBF0F3', text: '#475569' },
  },
};

export const darkPalette: Palette = {
  colors: {
    page: '#071316',
    card: '#0F1F23',
    recess: '#172C31',
    text: '#E8F2F2',
    muted: '#9AAEB4',
    hairline: '#21373C',
    outline: '#61777D',
    accent: '#2BBDB4',
    onAccent: '#04201F',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
  tones: {
    accent: { solid: '#2BBDB4', tint: '#113A3B', text: '#4FD1C8' },
    success: { solid: '#10B981', tint: '#0F3A32', text: '#6EE7B7' },
    warning: { solid: '#F59E0B', tint: '#38321C', text: '#FCD34D' },
    danger: { solid: '#F05D5D', tint: '#3A2528', text: '#FCA5A5' },
    info: { solid: '#818CF8', tint: '#202C4B', text: '#A5B4FC' },
    neutral: { solid: '#94A3B8', tint: '#24343B', text: '#CBD5E1' },
  },
};
