import type { UiServices } from '@hourwell/mobile/src/services/ui';

export const uiStandIns = (): UiServices => ({});
