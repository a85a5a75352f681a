import { darkPalette, lightPalette, type Palette } from './palettes';
import { motion, radius, shadow, size, space, typography } from './scales';

const scales = { space, radius, size, typography, shadow, motion };

export type Theme = Palette & typeof scales & { dark: boolean };

export const lightTheme: Theme = { ...lightPalette, ...scales, dark: false };
export const darkTheme: Theme = { ...darkPalette, ...scales, dark: true };
