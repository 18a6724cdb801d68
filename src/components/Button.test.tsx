import { render, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../test/userActions';
import { Button } from './Button';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Book" onPress={onPress} />);

  await pressButton('Book');

  expect(onPress).toHaveBeenCalledWith();
});

it('ignores a press while pending', async () => {
  const onPress = jest.fn();
  render(<Button label="Book" pending onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Book', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
