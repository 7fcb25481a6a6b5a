import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput, type MeasureLayoutOnSuccessCallback } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

import { Screen } from './Screen';
import { SheetScrollView } from './SheetScrollView';

beforeEach(() => jest.clearAllMocks());

/** The screen is 640 high, so 300 of the content is visible above a keyboard of 280. */
function showKeyboardForInput(inputTop: number) {
  const input = {
    measureLayout: (_content: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, inputTop, 200, 48),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
  jest.mocked(useKeyboardState).mockReturnValue(280);
  render(<SheetScrollView minTop={60} />);

  const [, onKeyboardShown] = jest.mocked(KeyboardEvents.addListener).mock.calls[0];
  onKeyboardShown({} as never);
}

describe('SheetScrollView', () => {
  it('scrolls a field that the keyboard covers to 56 above it', () => {
    showKeyboardForInput(400);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 204 });
  });

  it('does not scroll for a field that is above the keyboard', () => {
    showKeyboardForInput(100);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

it('Screen keeps the focused field 56 above a footer that rises with the keyboard', () => {
  render(<Screen header={null} footer={<Text>Save</Text>} />);

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 76 } } });

  expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBe(132);
});
