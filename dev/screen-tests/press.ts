import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the button can be pressed, as a person does. */
export const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
