import { dimensionTexts } from '../components/dimensionTexts';
import type { Feature } from '../features/Feature';
import { signInTexts } from '../features/sign-in/signInTexts';
import { commonTexts, deviceTexts } from './commonTexts';
import type { Texts } from './defineTexts';

export const allTexts = (features: readonly Feature[]): Texts[] => [
  commonTexts,
  deviceTexts,
  dimensionTexts,
  signInTexts,
  ...features.flatMap((feature) => feature.texts),
];
