import type { AppConfig } from '../../config/AppConfig';
import type { UiServices } from '../../services/ui';
import { haptic } from './haptic';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeSkeleton } from './NativeSkeleton';

export const nativeUiServices = (_config: AppConfig): UiServices => ({
  ui: { haptic, Skeleton: NativeSkeleton, DatePicker: NativeDatePicker },
});
