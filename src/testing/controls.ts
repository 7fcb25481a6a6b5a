import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

type ControlRole = 'button' | 'radio' | 'checkbox' | 'tab';

export async function pressControl(role: ControlRole, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  // fireEventAsync awaits the handler, which stays pending while it shows a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
