import { type Client, createClient } from '@hourwell/api';
import type { QueryClient } from '@tanstack/react-query';
import { Outbox } from '../outbox/Outbox';
import type { OutboxKind } from '../outbox/OutboxKind';
import type { DeviceServices } from '../services/DeviceServices';
import { type Drafts, openDrafts } from './Drafts';
import { keepLastLists, openLastLists, refreshAfterWrite } from './lastLists';
import { accountShelf, type Shelf } from './Shelf';

/** Everything that belongs to one signed-in person. Nothing in it is shared with the next. */
export interface Session {
  accountId: string;
  services: DeviceServices;
  /** Calls as this person only, whoever signs in later. */
  client: Client;
  queryClient: QueryClient;
  shelf: Shelf;
  drafts: Drafts;
  outbox: Outbox;
}

export async function openSession(
  services: DeviceServices,
  accountId: string,
  kinds: readonly OutboxKind[],
): Promise<Session> {
  const { accounts, serverUrl, transport } = services;
  const shelf = accountShelf(services.storage, accountId);
  const client = createClient({
    serverUrl,
    transport,
    idToken: ({ renew }) => accounts.idToken(accountId, renew),
    onSignedOut: () => void accounts.signOut(accountId),
  });
  const [queryClient, drafts, outbox] = await Promise.all([
    openLastLists(shelf),
    openDrafts(shelf.within('drafts')),
    Outbox.open({
      shelf: shelf.within('outbox'),
      kinds,
      session: () => session,
      onSent: () => refreshAfterWrite(session.queryClient),
    }),
  ]);
  const session: Session = { accountId, services, client, queryClient, shelf, drafts, outbox };
  return session;
}

/** Sends and refreshes in the background until the returned function is called. */
export function runSession({ services, queryClient, shelf, outbox }: Session) {
  const stopKeeping = keepLastLists(queryClient, shelf);
  const stopListening = services.onReconnect(() => {
    void outbox.flush();
    void queryClient.invalidateQueries();
  });
  outbox.start();
  return () => {
    outbox.stop();
    stopListening();
    stopKeeping();
    queryClient.clear();
  };
}
