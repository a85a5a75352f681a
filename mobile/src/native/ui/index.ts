import type { UiServices } from '../../services/ui';
import { haptic } from './haptic';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeSkeleton } from './NativeSkeleton';

export const nativeUiServices = (): UiServices => ({
  ui: { haptic, Skeleton: NativeSkeleton, DatePicker: NativeDatePicker },
});
