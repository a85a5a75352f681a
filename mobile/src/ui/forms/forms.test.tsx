import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { Button, Form, FormDateField, FormSelectField, FormTextField, useZodForm } from '..';
import { renderWithUi } from '../renderWithUi.fixture';

const schema = z.object({
  place: z.string().trim().min(2, 'short'),
  project: z.string().nullable(),
  date: z.string().nullable(),
});
const projects = Array.from({ length: 2000 }, (_, index) => ({
  value: `p${index}`,
  label: `Växjö ${index}`,
}));

function Example({ onSave }) {
  const { control, submit } = useZodForm(schema, { place: '', project: null, date: null });
  return (
    <Form errorText={(key) => `Too ${key}`}>
      <FormTextField control={control} name="place" label="Place" suggestions={['Office', 'Örebro depot']} />
      <FormSelectField control={control} name="project" label="Project" options={projects} clearable />
      <FormDateField control={control} name="date" label="Date" max="2020-05-31" />
      <Button label="Save" onPress={submit(onSave)} />
    </Form>
  );
}

const DatePicker = ({ value, onPick }) => <Button label="Pick" onPress={() => onPick(value)} />;
const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const onSave = jest.fn();
const haptic = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  renderWithUi(<Example onSave={onSave} />, { haptic, DatePicker });
});

test('an error appears once the field is left, not while it is typed in', async () => {
  await userEvent.type(screen.getByLabelText('Place'), 'x', { skipBlur: true });
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(screen.getByLabelText('Place'), 'blur');
  expect(await screen.findByRole('alert')).toHaveTextContent('Too short');
});

test('a form with an error vibrates and is not saved', async () => {
  await press('Save');
  expect(haptic).toHaveBeenCalledWith('error');
  expect(onSave).not.toHaveBeenCalled();
});

test('a suggestion, a searched option and a date within its limit are saved', async () => {
  await userEvent.type(screen.getByLabelText('Place'), 'ore');
  expect(screen.queryByText('Office')).toBeNull();
  await press('Örebro depot');
  await press('Project');
  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  fireEvent.changeText(screen.getByRole('searchbox'), '1999 VAXJO');
  await userEvent.press(screen.getByRole('radio'));
  await press('Date');
  await press('Pick');
  await press('Save');
  expect(onSave).toHaveBeenLastCalledWith({ place: 'Örebro depot', project: 'p1999', date: '2020-05-31' });

  await press('clear: Växjö 1999');
  await press('Save');
  expect(onSave).toHaveBeenLastCalledWith(expect.objectContaining({ project: null }));
});
