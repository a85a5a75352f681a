import type { AppConfig } from '../../config/AppConfig';
import type { UiServices } from '../../services/ui';

export const nativeUiServices = (_config: AppConfig): UiServices => ({});
