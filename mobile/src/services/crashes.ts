export interface CrashReporter {
  /** The only thing about a person that a report holds. */
  setUser(accountId: string | null): void;
  report(error: unknown, screen: string | null): void;
}

export interface CrashServices {
  crashes: CrashReporter;
}
