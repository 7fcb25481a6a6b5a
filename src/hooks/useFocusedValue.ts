import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as it was when the screen was last focused. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
