import type { Feature } from '../Feature';
import { ShiftRequestView } from './ShiftRequestView';
import { shiftTexts } from './shiftTexts';

export const shiftsFeature: Feature = { texts: [shiftTexts], taskViews: { approve_shift: ShiftRequestView } };
