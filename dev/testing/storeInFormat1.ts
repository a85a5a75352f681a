import { omit } from 'es-toolkit';
import type { TestOrganisation } from './TestOrganisation';

/** Rewrites a document, such as `people/anna`, as it was before the field was added. */
export const storeInFormat1 = ({ id, server }: TestOrganisation, document: string, addedField: string) =>
  server.services.documents.transaction(async (reader) => {
    const path = `organisations/${id}/${document}`;
    const [fields] = await reader.getAll([path]);
    if (!fields) throw new Error(`There is no ${path}`);
    return [{ path, fields: { ...omit(fields, [addedField]), formatVersion: 1 } }];
  });
