import { reminderMessage, taskMessage } from '@hourwell/domain/notifications';
import { notificationsFeature } from '@hourwell/mobile/src/features/notifications';
import { NotificationSettings } from '@hourwell/mobile/src/features/notifications/NotificationSettings';
import { tasksFeature } from '@hourwell/mobile/src/features/tasks';
import { createInboxPushService } from '@hourwell/mobile/src/services/createInboxPushService';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeNotifier } from '../stand-ins/notifications/createFakeNotifier';
import { createFakePush } from '../stand-ins/notifications/createFakePush';
import { NOW, renderApp } from './renderApp';

const DAY = 24 * 3600_000;
const task = {
  kind: 'approve_claim',
  refId: 'c1',
  revision: 'r1',
  employeeName: 'Bo Ekström',
  title: 'Dinner, 1 200 kr',
  dates: { from: '2026-02-23', to: '2026-02-24' },
  deadline: NOW + 2 * DAY,
};
const reminder = { at: NOW + DAY, message: reminderMessage(task) };

/** Lets the refreshes that an event starts run to their end. */
const settled = (event) =>
  act(async () => {
    event?.();
    await jest.advanceTimersByTimeAsync(50);
  });

async function openApp({ reminders = [], answers = {}, services = {} } = {}) {
  const push = createFakePush();
  const app = await renderApp({
    features: [tasksFeature, notificationsFeature, { texts: [], Indicator: NotificationSettings }],
    answers: { 'notifications/summary': () => ({ unread: 0, reminders: [...reminders] }), ...answers },
    services: { notifier: createFakeNotifier(), createPushService: () => push, ...services },
  });
  await screen.findByLabelText('Deadline reminders');
  await settled();
  const { notifier } = app.services;
  return {
    ...app,
    notifier,
    tray: notifier.tray.getState,
    emit: (message) => settled(() => push.emit(message)),
  };
}

test('a pushed task is shown without its title, and a press opens it', async () => {
  const { emit, tray, notifier, calls } = await openApp({
    answers: { 'tasks/get': () => ({ task, detail: null }), 'notifications/read': () => null },
  });
  await emit(taskMessage(task));
  expect(tray().shown).toMatchObject([
    { title: 'Expense claim to approve', body: 'Bo Ekström, 23–24\u00a0Feb · Due 4\u00a0Mar 09:00' },
  ]);
  expect(JSON.stringify(tray())).not.toContain('Dinner');

  await act(() => notifier.press(tray().shown[0]));
  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  expect(calls).toContainEqual(
    expect.objectContaining({ path: 'notifications/read', input: { id: 'task-r1' } }),
  );
});

test('a reminder that rang on the phone is not shown again when the server’s arrives after a restart', async () => {
  const first = await openApp({ reminders: [reminder] });
  await waitFor(() => expect(first.tray().scheduled).toMatchObject([{ at: reminder.at }]));
  first.unmount();
  await first.notifier.ring(first.tray().scheduled[0]);

  const { storage, notifier } = first.services;
  const { emit, tray } = await openApp({
    reminders: [reminder],
    services: { storage, notifier, now: () => reminder.at + 1 },
  });
  await emit(reminder.message);
  expect(tray()).toMatchObject({ shown: [{ id: reminder.message.id }], scheduled: [] });
});

test('the server’s reminder is shown when the phone learnt of the task too late', async () => {
  const { emit, tray } = await openApp({ reminders: [reminder], services: { now: () => reminder.at + 1 } });
  await emit(reminder.message);
  expect(tray().shown).toMatchObject([{ title: 'Reminder: Expense claim to approve' }]);
});

test('the reminder of a finished task is taken off the phone', async () => {
  const reminders = [reminder];
  const { emit, tray } = await openApp({ reminders });
  await waitFor(() => expect(tray().scheduled).toHaveLength(1));
  reminders.pop();
  await emit(taskMessage({ ...task, revision: 'other' }));
  await waitFor(() => expect(tray().scheduled).toEqual([]));
});

test('a kind that is turned off is neither shown nor scheduled', async () => {
  const { emit, tray } = await openApp({ reminders: [reminder] });
  await waitFor(() => expect(tray().scheduled).toHaveLength(1));
  fireEvent(screen.getByLabelText('Deadline reminders'), 'valueChange', false);
  await waitFor(() => expect(tray().scheduled).toEqual([]));
  await emit(reminder.message);
  await emit(taskMessage(task));
  expect(tray().shown).toMatchObject([{ id: 'task-r1' }]);
});

test('the inbox delivers a message once, though the server offers it again after a restart', async () => {
  const messages = [taskMessage(task)];
  const answers = { 'notifications/collect': () => ({ token: '7', messages }) };
  const first = await openApp({ answers, services: { createPushService: createInboxPushService } });
  await waitFor(() => expect(first.tray().shown).toHaveLength(1));
  first.unmount();

  messages.push(taskMessage({ ...task, revision: 'r2' }));
  const { storage, notifier, createPushService } = first.services;
  const { tray, calls } = await openApp({ answers, services: { storage, notifier, createPushService } });
  await waitFor(() => expect(tray().shown).toMatchObject([{ id: 'task-r2' }, { id: 'task-r1' }]));
  expect(calls.find(({ path }) => path === 'notifications/collect').input).toEqual({ token: '7' });
});

test('a reconnect while a collection hangs still brings what is new', async () => {
  const reconnects = [];
  const pending = [];
  const { tray } = await openApp({
    answers: { 'notifications/collect': () => new Promise((resolve) => pending.push(resolve)) },
    services: {
      createPushService: createInboxPushService,
      onReconnect(listener) {
        reconnects.push(listener);
        return () => undefined;
      },
    },
  });
  await settled(() => reconnects.forEach((listener) => listener()));
  await settled(() => pending[0]({ token: '1', messages: [] }));
  await settled(() => pending[1]({ token: '2', messages: [taskMessage(task)] }));
  expect(tray().shown).toHaveLength(1);
});

test('the next person on the phone finds none of the last one’s notifications', async () => {
  const reminders = [reminder];
  const { emit, tray, services } = await openApp({ reminders });
  await emit(taskMessage(task));
  await waitFor(() => expect(tray().scheduled).toHaveLength(1));
  await act(() => services.accounts.signOut('anna'));
  reminders.pop();
  await act(() => services.accounts.signIn('bo'));
  await waitFor(() => expect(tray()).toMatchObject({ shown: [], scheduled: [] }));
});
