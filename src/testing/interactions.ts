import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(label: string | RegExp) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
