import type { Call, InputOf } from '@hourwell/api';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { CallRequest } from '../server/Route';

export function parseInput<C extends Call>(call: C, { body, bytes }: CallRequest, maxBytes: number) {
  if (bytes > maxBytes) throw commonRefusal('too-large', { limit: maxBytes });
  const parsed = call.input.safeParse(body);
  if (parsed.success) return parsed.data as InputOf<C>;
  throw commonRefusal('invalid-input', { field: parsed.error.issues[0]?.path.join('.').slice(0, 100) ?? '' });
}
