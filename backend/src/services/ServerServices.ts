import type { Instant } from '@hourwell/domain/calendar';
import type { PushService } from '../features/notifications/PushService';
import type { Accounts } from './Accounts';
import type { DocumentStore } from './DocumentStore';
import type { FileStore } from './FileStore';
import type { IdentityProviders } from './IdentityProviders';

/** Everything outside the server's own code. An entry point builds these and hands them in. */
export interface ServerServices {
  documents: DocumentStore;
  files: FileStore;
  accounts: Accounts;
  identityProviders: IdentityProviders;
  push: PushService;
  clock(): Instant;
}
