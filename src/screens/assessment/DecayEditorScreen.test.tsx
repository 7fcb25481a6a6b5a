import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderSectionScreen } from '@/components/crossSection/testing/renderSectionScreen';
import { pressButton, pressControl } from '@/testing/controls';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { DecayEditorScreen } from './DecayEditorScreen';

const CAVITY = createTestCircle(0.05);
const CROSSING_CAVITY = createTestCircle(0.1, [0.28, 0]);

async function tapCanvas(x: number, y: number) {
  // Gesture Handler attaches the callbacks of the last render in `setImmediate`.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sketch-tap'), [{ state: State.ACTIVE, x, y }]),
  );
}

describe('DecayEditorScreen', () => {
  it('saves a further area from its third tap, before Finish', async () => {
    const { getSections } = await renderSectionScreen(DecayEditorScreen, [
      createTestCrossSection({ decayPolygons: [CAVITY] }),
    ]);

    await pressControl('radio', 'New area');
    await tapCanvas(120, 220);
    await tapCanvas(220, 220);
    await tapCanvas(170, 300);

    expect(getSections()[0].decayPolygons.map((polygon) => polygon.length)).toEqual([128, 3]);
  });

  it('trims an area that crosses the outline to an open cavity', async () => {
    await renderSectionScreen(DecayEditorScreen, [
      createTestCrossSection({ decayPolygons: [CROSSING_CAVITY] }),
    ]);

    await pressButton('Trim to outline');

    expect(screen.getByLabelText('Thinnest wall: Open')).toBeOnTheScreen();
  });

  it('deletes only the selected area', async () => {
    const section = createTestCrossSection({ decayPolygons: [CAVITY, CROSSING_CAVITY] });
    const { getSections } = await renderSectionScreen(DecayEditorScreen, [section]);

    await pressControl('radio', 'Area 2');
    await pressButton('Delete area');

    expect(getSections()[0].decayPolygons).toEqual([CAVITY]);
  });
});
