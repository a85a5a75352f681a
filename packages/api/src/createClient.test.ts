import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createClient, defineWrite } from '.';

const save = defineWrite('notes/save', z.strictObject({})).returns();
const signedOut = { status: 401, data: { refusal: { code: 'common/signed-out', details: {} } } };

function clientWith(transport, idToken = async ({ renew }) => (renew ? 'fresh' : 'old')) {
  const onSignedOut = vi.fn();
  return {
    onSignedOut,
    ...createClient({ serverUrl: 'https://server.example', idToken, onSignedOut, transport }),
  };
}

afterEach(() => vi.useRealTimers());

test('a refused token is renewed once', async () => {
  const client = clientWith(async ({ headers }) =>
    headers.Authorization === 'Bearer fresh' ? { status: 200, data: { id: 1 } } : signedOut,
  );
  expect(await client.call(save, {})).toEqual({ id: 1 });
  expect(client.onSignedOut).not.toHaveBeenCalled();
});

test('a refused fresh token ends the sign-in', async () => {
  const client = clientWith(async () => signedOut);
  await expect(client.call(save, {})).rejects.toMatchObject({ code: 'common/signed-out' });
  expect(client.onSignedOut).toHaveBeenCalledOnce();
});

test('a token that cannot be renewed offline signs nobody out', async () => {
  const client = clientWith(vi.fn(), () => Promise.reject(new Error('network')));
  await expect(client.call(save, {})).rejects.toMatchObject({ reason: 'offline' });
  expect(client.onSignedOut).not.toHaveBeenCalled();
});

test.each([200, 400, 401])(
  'a page from a captive portal or from Cloud Functions, with status %i, is no success and no refusal',
  async (status) => {
    const client = clientWith(async () => ({ status, data: '<html>Welcome</html>' }));
    await expect(client.call(save, {})).rejects.toMatchObject({ reason: 'server' });
    expect(client.onSignedOut).not.toHaveBeenCalled();
  },
);

test('an upload times out 15 s after its last progress', async () => {
  vi.useFakeTimers();
  const client = clientWith(({ onProgress }) => new Promise(() => setTimeout(() => onProgress(0.5), 10_000)));
  const failed = vi.fn();
  client.call(save, {}, { onProgress: () => {} }).catch(failed);
  await vi.advanceTimersByTimeAsync(24_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});
