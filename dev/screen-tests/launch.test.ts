import { keepLastLists, openLastLists } from '@hourwell/mobile/src/store/lastLists';
import { accountShelf } from '@hourwell/mobile/src/store/Shelf';
import { createSignInState } from '@hourwell/mobile/src/store/SignInState';
import { memoryAccounts, memoryDisk } from '../testing/memoryPhone';

jest.useFakeTimers();

const pause = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const stalledAccounts = { onChange: () => () => undefined };

/** Runs the app's sign-in state once, and returns where it ended. */
async function launch(storage, accounts, act = async () => undefined) {
  const signIn = createSignInState({ storage, accounts, onReconnect: () => () => undefined }, []);
  const stop = signIn.start();
  await pause();
  await act(signIn);
  await pause();
  stop();
  const { status, session } = signIn.store.getState();
  return session?.accountId ?? status;
}

test('the app opens for whoever was signed in, without waiting for a stalled network', async () => {
  const { storage } = memoryDisk();
  await launch(storage, memoryAccounts('anna'));
  expect(await launch(storage, stalledAccounts)).toBe('anna');
});

test.each([
  ['signed out', (signIn) => signIn.signOut()],
  ['lost their sign-in', (_, accounts) => accounts.signOut('anna')],
])('it does not open for someone who %s', async (_, end) => {
  const { storage } = memoryDisk();
  const accounts = memoryAccounts('anna');
  expect(await launch(storage, accounts, (signIn) => end(signIn, accounts))).toBe('signed-out');
  expect(await launch(storage, stalledAccounts)).toBe('starting');
});

test('a sign-out that was cut short is finished at the next launch', async () => {
  const { storage } = memoryDisk();
  const accounts = memoryAccounts('anna');
  const stalled = { ...accounts, signOut: () => new Promise(() => undefined) };
  await launch(storage, stalled, (signIn) => void signIn.signOut());
  expect(await launch(storage, accounts)).toBe('signed-out');
  expect(await launch(storage, accounts, () => accounts.signIn('anna'))).toBe('anna');
  expect(await launch(storage, accounts)).toBe('anna');
});

test('it opens on a full disk, and with last lists that cannot be read', async () => {
  const { storage, disk } = memoryDisk();
  await launch(storage, memoryAccounts('anna'));
  await storage.setItem('v1/accounts/anna/last-lists-1', '{"queries":');
  disk.full = true;
  expect(await launch(storage, memoryAccounts('anna'))).toBe('anna');
});

test('a list too large to read back is left out of the last lists, and the others are kept', async () => {
  const shelf = accountShelf(memoryDisk().storage, 'anna');
  const lists = await openLastLists(shelf);
  const stop = keepLastLists(lists, shelf);
  lists.setQueryData(['small'], 'x');
  lists.setQueryData(['huge'], 'x'.repeat(2 ** 21));
  await pause(600);
  stop();
  expect((await openLastLists(shelf)).getQueriesData({})).toEqual([[['small'], 'x']]);
});
