import type { CrashServices } from '@hourwell/mobile/src/services/crashes';

export const crashStandIns = (): CrashServices => ({});
