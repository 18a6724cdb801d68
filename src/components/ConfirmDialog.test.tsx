import { act, render, screen, userEvent } from '@testing-library/react-native';

import { confirmAction, ConfirmDialogHost } from './ConfirmDialog';

function askQuestion() {
  const onAnswer = jest.fn();
  act(() => void confirmAction({ title: 'Sign out?', confirmLabel: 'Sign out' }).then(onAnswer));
  return onAnswer;
}

it.each([
  { input: 'Sign out', expected: true },
  { input: 'Cancel', expected: false },
])('resolves to $expected for $input', async ({ input, expected }) => {
  render(<ConfirmDialogHost />);
  const onAnswer = askQuestion();

  await userEvent.press(screen.getByRole('button', { name: input }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});

it('declines a question that another one replaces', async () => {
  render(<ConfirmDialogHost />);
  const onFirstAnswer = askQuestion();
  askQuestion();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});
