import type { Organisation } from '@hourwell/domain/organisation';
import type { Person } from '@hourwell/domain/people';
import type { ApprovalHandler } from '../features/tasks/ApprovalHandler';
import type { FileImport } from '../importing/FileImport';
import type { Context } from './Context';
import type { Route } from './Route';

export interface ImportChanges {
  /** Everyone who is new or differs in anything, as they are now. */
  people: Person[];
  settings: boolean;
}

export interface ServerFeature {
  routes?: Route[];
  approvals?: ApprovalHandler[];
  imports?: FileImport[];
  /** What is wrong with new or changed settings beyond their schema, by the path of each. It stops the import. */
  checkSettings?(ctx: Context, before: Organisation | null): Promise<Record<string, string>>;
  /** Runs once an import is stored. After an interrupted import it gets the same changes again. */
  afterImport?(ctx: Context, changes: ImportChanges): Promise<unknown>;
  /** Runs for each organisation every quarter of an hour, and now and then late or twice. */
  scheduled?(ctx: Context): Promise<unknown>;
}
