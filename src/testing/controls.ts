import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
