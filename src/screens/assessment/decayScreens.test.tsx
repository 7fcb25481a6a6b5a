import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderSectionScreen } from '@/components/crossSection/testing/renderSectionScreen';
import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import { computeArea, computeCentroid } from '@/domain/geometry/polygon';
import { createHollowField, createTestTomographyFile } from '@/domain/tomography/testing/tomograms';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { DecayEditorScreen } from './DecayEditorScreen';
import { TomogramAlignmentScreen } from './TomogramAlignmentScreen';
import { WallThicknessScreen } from './WallThicknessScreen';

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

describe('WallThicknessScreen', () => {
  it('builds a cavity from thicknesses typed in inches', async () => {
    const { getSections } = await renderSectionScreen(
      WallThicknessScreen,
      [createTestCrossSection()],
      { user: { units: 'imperial' } },
    );

    for (const readingNumber of [1, 2, 3]) await enterText(`Sound wall ${readingNumber}`, '4');
    await pressButton('Add decay area');

    expect(getSections()[0].decayPolygons.map(computeArea)).toEqual([
      expect.closeTo(Math.PI * (0.3 - 4 * 0.0254) ** 2, 3),
    ]);
  });
});

describe('TomogramAlignmentScreen', () => {
  it('turns the top of the file to a typed bearing', async () => {
    const file = createTestTomographyFile(createHollowField(0.08, [0, 0.15]), { stepM: 0.05 });
    const { getSections } = await renderSectionScreen(TomogramAlignmentScreen, [
      createSectionWithTomogram(file),
    ]);

    await enterText('Bearing of the top of the file', '90');

    expect(computeCentroid(getSections()[0].decayPolygons[0])).toEqual([
      expect.closeTo(0.15),
      expect.closeTo(0),
    ]);
  });
});
