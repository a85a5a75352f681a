import type { TestOrganisation } from './TestOrganisation';

/** From now on calls run as ever but change nothing, so that each meets the same data. */
export function stopCommitting({ server: { services } }: TestOrganisation) {
  const { documents } = services;
  services.documents = {
    getAll: (paths) => documents.getAll(paths),
    query: (query) => documents.query(query),
    count: (query) => documents.count(query),
    transaction: async (work) => void (await work(documents)),
  };
  services.files = { ...services.files, put: async () => {}, delete: async () => {} };
}
