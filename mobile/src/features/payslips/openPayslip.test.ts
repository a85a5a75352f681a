import { CallFailure } from '@hourwell/api';
import { openPayslip } from './openPayslip';
import { payslipCacheOf, PLAIN_FILE } from './PayslipCache';

const payslip = { id: '2026-02-25_1', revision: 'first' };
const stillOpen = new AbortController().signal;

function phone() {
  const disk = new Map();
  const keys = new Map();
  const server = { online: true, status: 200, revision: 'first', pdf: '%PDF Net pay 28431' };
  const under = (folder) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));
  const services = {
    files: {
      write: async (path, base64) => void disk.set(path, Buffer.from(base64, 'base64')),
      read: async (path) => disk.get(path).toString('base64'),
      remove: async (path) => [path, ...under(path)].forEach((one) => disk.delete(one)),
      list: async (folder) => under(folder).map((path) => path.slice(folder.length + 1)),
      uri: async (path) => path,
    },
    keystore: {
      get: async (name) => keys.get(name) ?? null,
      set: async (name, key) => void keys.set(name, key),
      remove: async (name) => void keys.delete(name),
    },
    download: async () => ({ status: server.status, bytes: Uint8Array.from(Buffer.from(server.pdf)) }),
  };
  const client = {
    async call() {
      if (!server.online) throw new CallFailure('offline');
      return { ...payslip, revision: server.revision, pdfUrl: 'signed' };
    },
  };
  const session = { accountId: 'nordvik:anna', services, client };
  const cache = payslipCacheOf(session);

  async function view(request = payslip, as = session) {
    const { uri } = await openPayslip(as, request, stillOpen);
    const shown = disk.get(uri).toString();
    await cache.conceal();
    return shown;
  }
  return { disk, keys, server, services, session, cache, view };
}

test('an opened payslip lies encrypted on the disk, and opens offline after a restart', async () => {
  const { disk, keys, server, session, view } = phone();
  expect(await view()).toBe(server.pdf);

  expect(disk.size).toBe(1);
  expect([...disk.values()][0].toString()).not.toMatch(/PDF|28431/);
  expect(Buffer.from([...keys.values()][0], 'base64')).toHaveLength(32);
  server.online = false;
  expect(await view(payslip, { ...session })).toBe(server.pdf);
});

test('offline, a payslip that this person never opened says so', async () => {
  const { server, session, view } = phone();
  await view();
  server.online = false;
  const refusal = { code: 'payslips/not-on-device' };
  await expect(view({ ...payslip, id: '2026-01-23_1' })).rejects.toMatchObject(refusal);
  await expect(view(payslip, { ...session, accountId: 'nordvik:bo' })).rejects.toMatchObject(refusal);
});

test('a corrected payslip takes the place of the cached one', async () => {
  const { server, cache, view } = phone();
  await view();
  Object.assign(server, { revision: 'second', pdf: '%PDF Corrected' });
  expect(await view({ ...payslip, revision: 'second' })).toBe('%PDF Corrected');
  expect(await cache.names()).toEqual(['2026-02-25_1.second']);
});

test.each([
  ['a damaged file', ({ disk }) => ([...disk.values()][0][20] ^= 1)],
  ['a lost key', ({ keys }) => keys.clear()],
])('after %s the payslip is fetched and kept anew', async (_fault, damage) => {
  const device = phone();
  await device.view();
  damage(device);
  expect(await device.view()).toBe(device.server.pdf);
  device.server.online = false;
  expect(await device.view()).toBe(device.server.pdf);
});

test('when the keystore fails the payslip is shown, and not kept', async () => {
  const { disk, server, services, view } = phone();
  services.keystore.set = () => Promise.reject(new Error('Locked'));
  expect(await view()).toBe(server.pdf);
  expect(disk.size).toBe(0);
});

test('the error page of an expired address is not kept as a payslip', async () => {
  const { disk, server, view } = phone();
  server.status = 403;
  await expect(view()).rejects.toMatchObject({ reason: 'server' });
  expect(disk.size).toBe(0);
});

test('signing out removes every file and the key, with a payslip on screen too', async () => {
  const { disk, keys, session, cache } = phone();
  await openPayslip(session, payslip, stillOpen);
  expect(disk.has(PLAIN_FILE)).toBe(true);
  await cache.clear();
  expect([disk.size, keys.size]).toEqual([0, 0]);
});

test('a download that ends after the screen has closed writes nothing', async () => {
  const { disk, keys, session } = phone();
  const closing = new AbortController();
  const opening = openPayslip(session, payslip, closing.signal);
  closing.abort();
  expect(await opening).toBeNull();
  expect([disk.size, keys.size]).toEqual([0, 0]);
});
