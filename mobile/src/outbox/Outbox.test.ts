import { CallFailure } from '@hourwell/api';
import { commonRefusal, Refusal } from '@hourwell/domain/refusal';
import { Outbox } from './Outbox';

const kindOf = (name, send, rest = {}) => ({ name, ordered: true, send: jest.fn(send), ...rest });
const sentBy = (kind) => kind.send.mock.calls.map(([payload]) => payload);

async function outboxOf(...kinds) {
  const disk = {};
  const shelf = {
    readAll: async () => disk,
    write: async (key, value) => void (disk[key] = value),
    remove: async (key) => void Reflect.deleteProperty(disk, key),
  };
  const outbox = await Outbox.open({ shelf, kinds, session: () => ({}), onSent: () => {} });
  outbox.start();
  return { outbox, disk };
}

beforeEach(() => jest.useFakeTimers());

test('an upload that hangs holds up no punch', async () => {
  const [upload, punch] = [kindOf('upload', () => new Promise(() => {})), kindOf('punch', async () => {})];
  const { outbox, disk } = await outboxOf(upload, punch);
  await outbox.add(upload, 'u', 'photo');
  await outbox.add(punch, 'p', 'in');
  expect(await outbox.flush(punch)).toBe(true);
  expect(Object.keys(disk)).toEqual(['u']);
});

test('nothing passes an unanswered item of an ordered kind, and it is tried again by itself', async () => {
  let online = false;
  const punch = kindOf('punch', async () => online || Promise.reject(new CallFailure('timeout')));
  const { outbox, disk } = await outboxOf(punch);
  await outbox.add(punch, 'b', 'in');
  await outbox.add(punch, 'a', 'out');
  expect(await outbox.flush()).toBe(false);
  expect(sentBy(punch)).not.toContain('out');

  online = true;
  await jest.advanceTimersByTimeAsync(2000);
  expect(sentBy(punch).slice(-2)).toEqual(['in', 'out']);
  expect(disk).toEqual({});
});

test('many saves on a dead connection wait for one more attempt, not one each', async () => {
  const edit = kindOf(
    'edit',
    () => new Promise((_, reject) => setTimeout(reject, 15_000, new CallFailure('timeout'))),
  );
  const { outbox } = await outboxOf(edit);
  for (const id of 'abcdefgh') await outbox.add(edit, id, id);
  const answered = jest.fn();
  outbox.flush(edit).then(answered);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(answered).toHaveBeenCalledWith(false);
});

test('a refused item stays for repair and lets the next one through', async () => {
  const punch = kindOf(
    'punch',
    async (payload) => payload !== 'bad' || Promise.reject(new Refusal('punch/not-in')),
  );
  const { outbox, disk } = await outboxOf(punch);
  await outbox.add(punch, 'a', 'bad');
  await outbox.add(punch, 'b', 'good');
  await outbox.flush();
  expect(Object.values(disk)).toMatchObject([{ payload: 'bad', refusal: { code: 'punch/not-in' } }]);

  await outbox.add(punch, 'a', 'repaired');
  await outbox.flush();
  expect(sentBy(punch)).toEqual(['bad', 'good', 'repaired']);
});

test('an expired sign-in is no verdict on the item', async () => {
  const punch = kindOf('punch', () => Promise.reject(commonRefusal('signed-out')));
  const { outbox, disk } = await outboxOf(punch);
  await outbox.add(punch, 'a', 'in');
  await outbox.flush();
  expect(disk.a.refusal).toBeNull();
});

test('an item changed while it is being sent is sent again, and released once', async () => {
  const trip = kindOf('trip', () => new Promise((resolve) => setTimeout(resolve, 100)), {
    release: jest.fn(),
  });
  const { outbox } = await outboxOf(trip);
  await outbox.add(trip, 'a', 'first');
  await jest.advanceTimersByTimeAsync(150);
  expect(sentBy(trip)).toEqual(['first']);
  await outbox.add(trip, 'a', 'second');
  await jest.advanceTimersByTimeAsync(200);
  expect(sentBy(trip)).toEqual(['first', 'second']);
  expect(trip.release.mock.calls).toEqual([['second', {}]]);
});
