import { render, screen, userEvent } from '@testing-library/react-native';

import { MessageComposer } from './MessageComposer';

async function sendText(value: string) {
  const onSend = jest.fn();
  render(
    <MessageComposer
      label="Message"
      value={value}
      maxCodePoints={3}
      onChangeText={jest.fn()}
      onSend={onSend}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  return onSend;
}

it('sends trimmed text at the code-point limit', async () => {
  expect(await sendText(' 🌸🌸🌸 ')).toHaveBeenCalledWith('🌸🌸🌸');
});

it('does not send blank text', async () => {
  expect(await sendText('  ')).not.toHaveBeenCalled();
});

it('explains why text over the limit is not sent', async () => {
  expect(await sendText('abcd')).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent('This is too long. Please shorten it.');
});
