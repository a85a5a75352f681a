import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { phoneAccounts } from './phoneAccounts';

const json = (body, status = 200) => new Response(JSON.stringify(body), { status });
const refusal = (message, status = 400) => json({ error: { code: status, message } }, status);
const working = async () =>
  json({
    ...{ idToken: 'first', refreshToken: 'refresh', expiresIn: '3600', users: [{ localId: 'anna' }] },
    ...{ access_token: 'renewed', refresh_token: 'refresh', expires_in: '3600' },
  });

// Firebase leaves its 30 s timeout running when a request fails.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const network = jest.spyOn(globalThis, 'fetch');
const disk = new Map();
const storage = {
  getItem: async (key) => disk.get(key) ?? null,
  setItem: jest.fn(),
  removeItem: async (key) => void disk.delete(key),
};

async function launch() {
  await Promise.all(getApps().map(deleteApp));
  const accounts = phoneAccounts(initializeApp({ apiKey: 'key', projectId: 'project' }), storage);
  return { accounts, restored: await new Promise(accounts.onChange) };
}

beforeEach(async () => {
  disk.clear();
  storage.setItem.mockImplementation(async (key, value) => void disk.set(key, value));
  network.mockImplementation(working);
  await (await launch()).accounts.signIn('custom');
});

test.each([
  ['no network', () => Promise.reject(new TypeError('Network request failed'))],
  ["a hotel's sign-in page", async () => new Response('<html>Welcome</html>')],
  ["a proxy's error page", async () => new Response('<html>Unavailable</html>', { status: 503 })],
  ["a proxy's JSON", async () => json({ message: 'Blocked' }, 403)],
])('a launch that meets %s stays signed in', async (_, answer) => {
  network.mockImplementation(answer);
  const { accounts, restored } = await launch();
  expect(restored).toBe('anna');
  await expect(accounts.idToken('anna', true)).rejects.toThrow('network-request-failed');
});

test('a launch with a full disk stays signed in, and renews its token', async () => {
  storage.setItem.mockRejectedValue(new Error('The disk is full'));
  const { accounts, restored } = await launch();
  expect([restored, await accounts.idToken('anna', true)]).toEqual(['anna', 'renewed']);
  expect((await launch()).restored).toBe('anna');
});

test('an outage at Firebase does not sign out a running app', async () => {
  const { accounts } = await launch();
  network.mockImplementationOnce(async () => refusal('The service is currently unavailable.', 503));
  await expect(accounts.idToken('anna', true)).rejects.toThrow('unavailable');
  expect(await accounts.idToken('anna', true)).toBe('renewed');
});

test.each(['USER_DISABLED', 'USER_NOT_FOUND', 'TOKEN_EXPIRED', 'INVALID_REFRESH_TOKEN'])(
  '%s ends the sign-in',
  async (reason) => {
    const { accounts } = await launch();
    network.mockImplementation(async () => refusal(reason));
    expect(await accounts.idToken('anna', true)).toBeNull();
    expect((await launch()).restored).toBeNull();
  },
);
