import { render } from '@testing-library/react-native';

import { fillField, pressButton } from '../../test/userActions';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { TextField } from './TextField';

function renderSheet() {
  const handlers = { onClose: jest.fn(), onSave: jest.fn(), onChangeText: jest.fn() };
  render(
    <ModalSheet
      visible
      title="Pickup note"
      onClose={handlers.onClose}
      footer={<Button label="Save" onPress={handlers.onSave} />}
    >
      <TextField label="Note" value="" onChangeText={handlers.onChangeText} />
    </ModalSheet>,
  );
  return handlers;
}

it('closes from its close button', async () => {
  const { onClose } = renderSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

it('shows its footer action', async () => {
  const { onSave } = renderSheet();

  await pressButton('Save');

  expect(onSave).toHaveBeenCalled();
});

it('accepts input in a text field', async () => {
  const { onChangeText } = renderSheet();

  await fillField('Note', 'Gate 2');

  expect(onChangeText).toHaveBeenCalledWith('Gate 2');
});
