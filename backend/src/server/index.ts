/** What a feature builds on. */
export { defineCollection } from '../database/Collection';
export type { Database, Transaction } from '../database/Database';
export { defineQuery } from '../database/Query';
export { column } from '../importing/column';
export { defineImport, type ImportContext, type Row } from '../importing/FileImport';
export { refuseRepeats } from '../importing/refuseRepeats';
export type { Bearer } from '../middleware/authenticate';
export type { CallContext, Context, Server } from './Context';
export { anonymousRoute, queryRoute, route } from './Route';
export type { ImportChanges, ServerFeature } from './ServerFeature';
