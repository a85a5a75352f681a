import { defineRefusals } from '@hourwell/domain/refusal';

export const deviceRefusal = defineRefusals('device', ['not-saved']);

/** Turns a failed write into a refusal that tells the person to free some space. */
export const unlessDiskFails = <Result>(write: Promise<Result>) =>
  write.catch(() => Promise.reject(deviceRefusal('not-saved')));
