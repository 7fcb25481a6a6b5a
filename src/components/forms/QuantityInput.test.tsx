import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { UnitSystem } from '@/domain/records';
import { enterText, pressButton } from '@/testing/controls';
import { renderWithSession } from '@/testing/renderWithSession';

import { QuantityInput } from './QuantityInput';

async function renderLengthInput(units: UnitSystem, initialValueM: number | null = null) {
  const onChange = jest.fn();
  function LengthInput() {
    const [valueM, setValueM] = useState(initialValueM);
    onChange.mockImplementation(setValueM);
    return (
      <QuantityInput label="Height" quantity="length" isSigned value={valueM} onChange={onChange} />
    );
  }
  await renderWithSession(<LengthInput />, { user: { units } });
  return onChange;
}

it('accepts a decimal comma', async () => {
  const onChange = await renderLengthInput('metric');

  await enterText('Height', '24,6');

  expect(onChange).toHaveBeenLastCalledWith(24.6);
});

it('reports typed feet in metres', async () => {
  const onChange = await renderLengthInput('imperial');

  await enterText('Height', '100');

  expect(onChange).toHaveBeenLastCalledWith(expect.closeTo(30.48, 9));
});

it('shows stored metres in feet', async () => {
  await renderLengthInput('imperial', 30.48);

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('100');
});

it('keeps an unfinished decimal while converting units', async () => {
  await renderLengthInput('imperial');

  await enterText('Height', '7.');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('7.');
});

it('reports null for text that is not a number', async () => {
  const onChange = await renderLengthInput('metric', 20);

  await enterText('Height', '2.0.1');

  expect(onChange).toHaveBeenLastCalledWith(null);
});

it('negates the value with the sign button', async () => {
  const onChange = await renderLengthInput('metric', 2);

  await pressButton('Change the sign of Height');

  expect(onChange).toHaveBeenLastCalledWith(-2);
});
