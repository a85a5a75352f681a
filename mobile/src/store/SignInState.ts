import { createStore } from 'zustand/vanilla';
import type { Feature } from '../features/Feature';
import type { DeviceServices } from '../services/DeviceServices';
import { forgetLastLists } from './lastLists';
import { openSession, runSession, type Session } from './Session';
import { deviceShelf } from './Shelf';
import { takeTurns } from './takeTurns';

export type SignInState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'signed-out'; expired: boolean }
  | { status: 'signed-in'; session: Session };

/** Who signed in last and has not chosen to sign out. It outlasts an expired sign-in. */
const HOLDER = 'holder';
/** Whose sign-in was in force when the app last ran. */
const SIGNED_IN = 'signed-in';
/** Who began to sign out. If the app was closed meanwhile, the next launch finishes it. */
const LEAVING = 'leaving';

/** Follows the account, and keeps one open session for whoever is signed in. */
export function createSignInState(services: DeviceServices, features: readonly Feature[]) {
  const store = createStore<SignInState>(() => ({ status: 'starting' }));
  const device = deviceShelf(services.storage);
  const kinds = features.flatMap((feature) => feature.outboxKinds ?? []);
  let current: { session: Session; stop(): void } | null = null;
  /** The account that Firebase named last; undefined until it has restored one. */
  let reported: string | null | undefined;
  const takeTurn = takeTurns();

  const inTurn = (step: () => Promise<void>) =>
    takeTurn(step).catch((error: unknown) => store.setState({ status: 'failed', error }, true));

  function close() {
    current?.stop();
    current = null;
  }

  /** Drafts and the outbox stay, out of sight, until their owner signs in again. */
  async function tidyAfter(session: Session) {
    // One feature's failure must not keep another's private data on the phone, or the person signed in.
    await Promise.allSettled([
      ...features.map(async (feature) => feature.onSignOut?.(session)),
      forgetLastLists(session.shelf),
      device.remove(SIGNED_IN),
    ]);
    await device.remove(HOLDER);
  }

  async function follow(accountId: string | null) {
    if (accountId === current?.session.accountId) return;
    close();
    const holder = await device.read<string>(HOLDER);
    if (!accountId) {
      await device.remove(SIGNED_IN).catch(() => undefined);
      return store.setState({ status: 'signed-out', expired: holder !== null }, true);
    }
    if (holder !== accountId) {
      if (holder) await tidyAfter(await openSession(services, holder, kinds));
      await device.write(HOLDER, accountId);
    }
    const session = await openSession(services, accountId, kinds);
    current = { session, stop: runSession(session) };
    store.setState({ status: 'signed-in', session }, true);
    await device.write(SIGNED_IN, accountId).catch(() => undefined);
  }

  async function leave(session: Session) {
    await tidyAfter(session).finally(() => services.accounts.signOut(session.accountId));
    await device.remove(LEAVING);
  }

  /** Firebase asks its server before it restores an account, which takes a minute on a stalled network. */
  async function resume() {
    const [leaving, signedIn] = await Promise.all(
      [LEAVING, SIGNED_IN].map((key) => device.read<string>(key)),
    );
    if (leaving) await leave(await openSession(services, leaving, kinds));
    else if (signedIn && reported === undefined) await follow(signedIn);
  }

  return {
    store,
    start() {
      void inTurn(resume);
      const unsubscribe = services.accounts.onChange((accountId) => {
        reported = accountId;
        void inTurn(() => follow(reported ?? null));
      });
      return () => {
        unsubscribe();
        close();
      };
    },
    signOut: () =>
      inTurn(async () => {
        const session = current?.session;
        if (!session) return;
        store.setState({ status: 'starting' }, true);
        close();
        await device.write(LEAVING, session.accountId).catch(() => undefined);
        await leave(session);
      }),
  };
}
