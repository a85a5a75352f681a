import { act, fireEvent, screen } from '@testing-library/react-native';
import { Sheet, useConfirm, useToast } from '..';
import { renderWithUi } from '../renderWithUi.fixture';

let toast;
let confirm;

function InSheet() {
  toast = useToast();
  confirm = useConfirm();
  return <Sheet title="Row" onClose={() => {}} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  renderWithUi(<InSheet />);
});
afterEach(() => jest.useRealTimers());

test('the three latest toasts show, each once, and then go away', () => {
  act(() => ['One', 'Two', 'Three', 'Four', 'Four'].forEach((message) => toast(message)));
  expect(screen.getAllByRole('alert')).toHaveLength(3);
  expect(screen.getByText('Two')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(3400));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a question that another replaces counts as declined', async () => {
  const answers = [];
  act(() => {
    answers.push(
      confirm({ title: 'Delete?', confirmLabel: 'Delete' }),
      confirm({ title: 'Leave?', confirmLabel: 'Leave' }),
    );
  });
  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByText('Leave?')).toBeNull();
});
