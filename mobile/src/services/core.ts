import type { Transport } from '@hourwell/api';
import type { Instant } from '@hourwell/domain/calendar';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. A write has reached the disk when it resolves. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The app's own files, which outlast a restart and stay out of backups. Paths are relative; contents are base64. */
export interface PrivateFiles {
  /** Makes the folders on the way. */
  write(path: string, base64: string): Promise<void>;
  read(path: string): Promise<string>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none if it is not there. */
  list(folder: string): Promise<string[]>;
  /** An address that `Image` can show. */
  uri(path: string): Promise<string>;
}

export interface Accounts {
  /** Calls back with the restored account or null, and again at each change. */
  onChange(listener: (accountId: string | null) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  /** Does nothing if someone else has signed in since. */
  signOut(accountId: string): Promise<void>;
  /** Null unless this very account is signed in. It rejects when the network is down. */
  idToken(accountId: string, renew: boolean): Promise<string | null>;
}

export interface SignInRequest {
  issuer: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  scopes: string[];
  parameters: { nonce: string; prompt: 'login' };
}

export interface SignInGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface CoreServices {
  serverUrl: string;
  transport: Transport;
  storage: KeyValueStore;
  files: PrivateFiles;
  accounts: Accounts;
  /** Runs the code flow with PKCE in the system browser. Null when the person closed it. */
  openSignInPage(request: SignInRequest): Promise<SignInGrant | null>;
  /** A hint to try again. Nothing waits for it, since it can be wrong. */
  onReconnect(listener: () => void): Unsubscribe;
  now(): Instant;
  /** The phone's language codes, the preferred one first. */
  languages(): string[];
  hideSplash(): void;
}
