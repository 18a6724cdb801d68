import { act, render, screen, within } from '@testing-library/react-native';

import { pressButton } from '../../test/userActions';
import { confirmAction, ConfirmDialogHost } from './ConfirmDialog';
import { ModalSheet } from './ModalSheet';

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

  await pressButton(input);

  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});

it('declines a question that another one replaces', async () => {
  render(<ConfirmDialogHost />);
  const onFirstAnswer = askQuestion();
  askQuestion();

  await pressButton('Sign out');

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});

it('shows a question once, inside an open modal sheet', () => {
  const renderRoot = (isSheetVisible: boolean) => (
    <>
      <ModalSheet visible={isSheetVisible} title="Emergency" onClose={jest.fn()}>
        {null}
      </ModalSheet>
      <ConfirmDialogHost />
    </>
  );
  render(renderRoot(false));
  screen.rerender(renderRoot(true));

  askQuestion();

  expect(screen.getAllByText('Sign out?')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(ModalSheet)).getByText('Sign out?')).toBeOnTheScreen();
});
