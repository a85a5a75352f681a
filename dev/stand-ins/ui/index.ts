import type { UiServices } from '@hourwell/mobile/src/services/ui';
import { CalendarSheet } from './CalendarSheet';
import { PlainSkeleton } from './PlainSkeleton';

export const uiStandIns = (): UiServices => ({
  ui: { haptic: () => {}, Skeleton: PlainSkeleton, DatePicker: CalendarSheet },
});
