import type { Credentials } from '@lagan/domain/accounts';
import { screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

export async function tap(name: Name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const openTab = (name: Name) => tap(name, 'tab');
export const choose = (name: Name) => tap(name, 'radio');
export const tick = (name: Name) => tap(name, 'checkbox');

export async function fillIn(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

export async function signIn({ email, password }: Credentials) {
  await fillIn({ Email: email, Password: password });
  await tap('Sign in');
}
