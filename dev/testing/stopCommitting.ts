import { PendingWrites } from '@hourwell/backend/database/PendingWrites';
import type { TestOrganisation } from './TestOrganisation';

/** From now on calls run as ever but change nothing, so each meets the same data, which is fetched once. */
export function stopCommitting({ server: { services } }: TestOrganisation) {
  const reader = new PendingWrites(services.documents);
  services.documents = {
    getAll: (paths) => reader.getAll(paths),
    query: (query) => reader.query(query),
    count: (query) => reader.count(query),
    transaction: async (work) => void (await work(reader)),
  };
  services.files = { ...services.files, put: async () => {}, delete: async () => {} };
}
