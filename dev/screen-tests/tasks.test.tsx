import { commonRefusal } from '@hourwell/domain/refusal';
import { taskRefusal } from '@hourwell/domain/tasks';
import { tasksFeature } from '@hourwell/mobile/src/features/tasks';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { press } from './press';
import { NOW, renderApp } from './renderApp';

const task = {
  id: 't1',
  kind: 'approve_time',
  revision: 'r1',
  employeeName: 'Bo Ekström',
  dates: { from: '2026-02-01', to: '2026-02-28' },
  deadline: NOW + 3600_000,
};

const openTask = (answers) =>
  renderApp({
    role: 'admin',
    features: [
      tasksFeature,
      { texts: [], taskViews: { approve_time: ({ detail }) => <Text>{detail}</Text> } },
    ],
    open: ['TaskDetail', { id: task.id }],
    answers,
  });

test('an item that was sent in anew while open is shown as it is now, with a warning', async () => {
  let current = { task, detail: '160 hours' };
  await openTask({
    'tasks/get': () => current,
    'tasks/decide': () => Promise.reject(taskRefusal('changed')),
  });
  await screen.findByText('160 hours');
  current = { task: { ...task, revision: 'r2' }, detail: '190 hours' };
  await press('Approve');
  expect(await screen.findByText('190 hours')).toBeOnTheScreen();
  expect(screen.getByText(/changed since you last saw it/)).toBeOnTheScreen();
});

test('a withdrawn item offers no decision', async () => {
  await openTask({ 'tasks/get': () => Promise.reject(commonRefusal('not-found')) });
  expect(await screen.findByText('No longer waiting for you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a rejection that does not get through keeps its comment', async () => {
  await openTask({ 'tasks/get': () => ({ task, detail: '' }) });
  await press('Reject');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Tuesday is missing');
  await press('Send rejection');
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tuesday is missing')).toBeOnTheScreen();
});
