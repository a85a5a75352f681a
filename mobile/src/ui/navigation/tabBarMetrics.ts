import { space } from '@hourwell/theme';

export const barHeight = 64;
export const discSize = 68;
/** How far the disc rises above the bar. */
export const discRise = 16;

export const barBottom = (safeBottom: number) => Math.max(safeBottom, space.ms);

/** The height at the bottom of a tab's screen that the floating bar covers. */
export const tabBarClearance = (safeBottom: number) => barBottom(safeBottom) + barHeight + discRise;
