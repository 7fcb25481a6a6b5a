import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderSectionScreen } from '@/components/crossSection/testing/renderSectionScreen';
import { computeBounds } from '@/domain/geometry/polygon';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { CrossSectionsScreen } from './CrossSectionsScreen';

const SQUARE_SECTION = createTestCrossSection({
  outline: [
    [0, 0],
    [0.5, 0],
    [0.5, 0.5],
    [0, 0.5],
  ],
});

async function performHandleAction(name: string, actionName: string) {
  await fireEventAsync(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('resizes a circle at breast height to a DBH that differs from it', async () => {
  const section = createTestCrossSection({ heightM: 1.3, outline: createTestCircle(0.325) });
  const { getSections } = await renderSectionScreen(CrossSectionsScreen, [section]);

  await pressButton('Use DBH');

  expect(computeBounds(getSections()[0].outline).maxX).toBeCloseTo(0.3, 3);
});

describe('adding a section', () => {
  it('stores a girth in inches at a height in feet as metres', async () => {
    const { getSections } = await renderSectionScreen(CrossSectionsScreen, [], {
      user: { units: 'imperial' },
    });

    await pressButton('Add a cross-section');
    await enterText('Height above ground', '5');
    await enterText('Or girth', '62,832');
    await pressButton('Add section');

    const [{ heightM, outline }] = getSections();
    expect([heightM, computeBounds(outline).maxX]).toEqual([1.524, expect.closeTo(0.254, 4)]);
  });

  it('lays the widest diameter of an ellipse on its bearing', async () => {
    const { getSections } = await renderSectionScreen(CrossSectionsScreen, []);

    await pressButton('Add a cross-section');
    await pressControl('radio', 'Ellipse');
    await enterText('Widest diameter', '80');
    await enterText('Narrowest diameter', '40');
    await enterText('Bearing of the widest', '90');
    await pressButton('Add section');

    expect(computeBounds(getSections()[0].outline)).toMatchObject({
      maxX: expect.closeTo(0.4),
      maxY: expect.closeTo(0.2),
    });
  });

  it('requires both diameters of an ellipse', async () => {
    await renderSectionScreen(CrossSectionsScreen, []);

    await pressButton('Add a cross-section');
    await pressControl('radio', 'Ellipse');
    await pressButton('Add section');

    expect(screen.getAllByText('Enter a number')).toHaveLength(2);
  });

  it('rejects swapped diameters, which would turn the ellipse by 90°', async () => {
    await renderSectionScreen(CrossSectionsScreen, []);

    await pressButton('Add a cross-section');
    await pressControl('radio', 'Ellipse');
    await enterText('Widest diameter', '40');
    await enterText('Narrowest diameter', '80');
    await pressButton('Add section');

    expect(screen.getByText('More than the widest')).toBeOnTheScreen();
  });

  it('rejects a height that already has a section', async () => {
    await renderSectionScreen(CrossSectionsScreen, [SQUARE_SECTION]);

    await pressButton('Add height');
    await enterText('Height above ground', '1');
    await pressButton('Add section');

    expect(screen.getByText('There is already a section at 1.0 m')).toBeOnTheScreen();
  });
});

describe('editing a section', () => {
  it('moves a vertex by a screen reader action', async () => {
    await renderSectionScreen(CrossSectionsScreen, [SQUARE_SECTION]);

    await performHandleAction('Point 3, 50 cm east, 50 cm north', 'north');

    expect(screen.getByLabelText('Point 3, 50 cm east, 51 cm north')).toBeOnTheScreen();
  });

  it('redoes the removal of a vertex', async () => {
    await renderSectionScreen(CrossSectionsScreen, [SQUARE_SECTION]);
    await performHandleAction('Point 3, 50 cm east, 50 cm north', 'activate');
    await pressButton('Remove point');

    await pressButton('Undo');
    await pressButton('Redo');

    expect(screen.getByLabelText('Area: 0.125 m²')).toBeOnTheScreen();
  });

  it('deducts bark from the section modulus', async () => {
    await renderSectionScreen(CrossSectionsScreen, [createTestCrossSection()]);

    await pressButton(/^Bark deducted/);
    await enterText('Bark thickness', '2');
    await pressButton('Save');

    // π × 0.28³ / 4
    expect(screen.getByLabelText('Section modulus: 0.0172 m³')).toBeOnTheScreen();
  });

  it('shows the date of a carried-over outline until it is confirmed', async () => {
    await renderSectionScreen(CrossSectionsScreen, [
      { ...SQUARE_SECTION, isOutlineCarriedOver: true },
    ]);
    const notice = screen.getByText('Carried over from 12 Mar 2026');

    await pressButton('Confirm outline');

    expect(notice).not.toBeOnTheScreen();
  });

  it('removes a section after confirmation', async () => {
    const { getSections } = await renderSectionScreen(CrossSectionsScreen, [SQUARE_SECTION]);

    await pressButton('Remove this section');
    await pressButton('Remove');

    expect(getSections()).toEqual([]);
  });
});
