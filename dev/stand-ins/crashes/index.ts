import type { CrashServices } from '@hourwell/mobile/src/services/crashes';

export const crashStandIns = (): CrashServices => ({
  crashes: {
    setUser: () => undefined,
    report: (error, screen) => console.error(`Crash in ${screen ?? 'the app'}:`, error),
  },
});
