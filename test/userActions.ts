import { screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control is enabled, then presses it. */
async function pressControl(role: string, name: Name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function pressRadio(name: Name) {
  return pressControl('radio', name);
}

export function pressCheckbox(name: Name) {
  return pressControl('checkbox', name);
}

export function pressTab(name: Name) {
  return pressControl('tab', name);
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
