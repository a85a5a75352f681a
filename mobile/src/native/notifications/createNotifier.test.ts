import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifier } from './createNotifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const notification = {
  id: 'n',
  title: 'To approve',
  body: 'R&D <b>',
  channel: { id: 'task', name: 'Tasks' },
  payload: 'p',
};

afterEach(() => {
  Platform.OS = 'ios';
});

test.each([
  ['android', 'R&amp;D &lt;b>'],
  ['ios', 'R&D <b>'],
])('a name stays text on %s', async (system, body) => {
  Platform.OS = system;
  await createNotifier().show(notification);
  expect(notifee.displayNotification).toHaveBeenLastCalledWith(expect.objectContaining({ body }));
});

test('a press from before anyone listened is told once', async () => {
  const notifier = createNotifier();
  const [onEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await onEvent({ type: EventType.PRESS, detail: { notification: { data: { payload: 'p' } } } });
  const listener = jest.fn();
  notifier.onPress(listener)();
  notifier.onPress(listener);
  expect(listener.mock.calls).toEqual([['p']]);
});

test('Android tells of the press that started the app once, though it keeps answering with it', async () => {
  Platform.OS = 'android';
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'n', data: { payload: 'p' } } });
  const notifier = createNotifier();
  const listeners = [jest.fn(), jest.fn()];
  for (const listener of listeners) {
    notifier.onPress(listener);
    await notifee.getInitialNotification();
  }
  expect(listeners.map(({ mock }) => mock.calls)).toEqual([[['p']], []]);
});
