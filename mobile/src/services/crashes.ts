export type CrashServices = object;
