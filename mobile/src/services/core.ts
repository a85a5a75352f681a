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
