import { measureRecording, type Recording } from '@hourwell/domain/trips';

const results = new WeakMap<Recording, ReturnType<typeof measureRecording>>();

/** A long drive is slow to measure on a phone, and both its draft and its route need the result. */
export function measureOnce(recording: Recording) {
  const result = results.get(recording) ?? measureRecording(recording);
  results.set(recording, result);
  return result;
}
