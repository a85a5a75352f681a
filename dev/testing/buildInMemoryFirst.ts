import { setTimeout as pause } from 'node:timers/promises';
import type { DocumentStore } from '@hourwell/backend/services/DocumentStore';
import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { chunk } from 'es-toolkit';
import { emulatorServices } from '../functions/emulatorServices';
import { currentStack } from '../stack/Stack';
import { MemoryDocuments } from '../stand-ins/server/MemoryDocuments';

/**
 * Runs `build` on documents in memory, which is many times quicker, and then moves them into the
 * emulator, which may still be starting. From then on the services that `build` got use the emulator.
 */
export async function buildInMemoryFirst<Built>(
  build: (services: ServerServices, providersUrl: string, memory: MemoryDocuments) => Promise<Built>,
) {
  const stack = currentStack();
  const [real, memory] = [emulatorServices(stack), new MemoryDocuments()];
  let store: DocumentStore = memory;
  const documents: DocumentStore = {
    getAll: (paths) => store.getAll(paths),
    query: (query) => store.query(query),
    count: (query) => store.count(query),
    transaction: (work) => store.transaction(work),
  };
  const built = await build({ ...real, documents }, stack.providersUrl, memory);

  while (!(await fetch(stack.firestoreUrl).catch(() => null))) await pause(300);
  for (const writes of chunk(memory.everything(), 200)) await real.documents.transaction(async () => writes);
  store = real.documents;
  return built;
}
