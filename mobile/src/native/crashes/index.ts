import type { AppConfig } from '../../config/AppConfig';
import type { CrashServices } from '../../services/crashes';

export const nativeCrashServices = (_config: AppConfig): CrashServices => ({});
