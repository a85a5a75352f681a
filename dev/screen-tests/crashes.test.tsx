import { crashesFeature } from '@hourwell/mobile/src/features/crashes';
import { crashTexts } from '@hourwell/mobile/src/features/crashes/texts';
import { defineScreen } from '@hourwell/mobile/src/navigation/defineScreen';
import { Text } from '@hourwell/mobile/src/ui';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const fault = new TypeError('Broken');
let broken;

function Fragile() {
  if (broken) throw fault;
  return <Text>Mended</Text>;
}

async function openBrokenScreen() {
  broken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashes = { setUser: jest.fn(), report: jest.fn() };
  const fragile = { texts: [], screens: [defineScreen('Fragile', Fragile, crashTexts, 'back')] };
  const { services } = await renderApp({
    features: [crashesFeature, fragile],
    open: ['Fragile'],
    services: { crashes },
  });
  await screen.findByText('This screen stopped working');
  return services;
}

test('a crashed screen is reported, and leads back', async () => {
  const { crashes } = await openBrokenScreen();
  expect(crashes.setUser).toHaveBeenLastCalledWith('anna');
  expect(crashes.report).toHaveBeenCalledWith(fault, 'Fragile');
  await userEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a crashed screen can be tried again', async () => {
  await openBrokenScreen();
  broken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});

test('reports stop naming a person who is no longer signed in', async () => {
  const { crashes, accounts } = await openBrokenScreen();
  await act(() => accounts.signOut('anna'));
  expect(crashes.setUser).toHaveBeenLastCalledWith(null);
});
