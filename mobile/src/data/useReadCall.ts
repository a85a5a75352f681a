import type { Client } from '@hourwell/api';
import { useSession } from '../providers/SessionContext';

/** A screen asks as it mounts. The request waits for the next task, so that the screen is drawn first. */
export function useReadCall(): Client['call'] {
  const { client } = useSession();
  return async (call, input) => {
    await new Promise<void>((resolve) => setTimeout(resolve));
    return client.call(call, input);
  };
}
