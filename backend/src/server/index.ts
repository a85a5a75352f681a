/** What a feature builds on. */
export { type Collection, defineCollection } from '../database/Collection';
export type { Database, Transaction } from '../database/Database';
export { defineQuery, type Query } from '../database/Query';
export { CellError, column } from '../importing/column';
export { defineImport, type FileImport, type ImportContext, type Row } from '../importing/FileImport';
export { refuseRepeats } from '../importing/refuseRepeats';
export type { CallContext, Context, Server } from './Context';
export { anonymousRoute, type Route, route } from './Route';
export type { ImportChanges, ServerFeature } from './ServerFeature';
