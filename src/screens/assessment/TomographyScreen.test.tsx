import { act, screen } from '@testing-library/react-native';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { renderSectionScreen } from '@/components/crossSection/testing/renderSectionScreen';
import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import {
  createHollowField,
  createTestTomographyFile,
  formatTomographyCsv,
  GRADUAL_FIELD,
  omitCavity,
  sampleField,
} from '@/domain/tomography/testing/tomograms';
import { pressButton, pressControl } from '@/testing/controls';
import { createTestDocument } from '@/testing/testAdapters';

import { TomographyScreen } from './TomographyScreen';

const CSV_TEXT = formatTomographyCsv(sampleField(GRADUAL_FIELD, { stepM: 0.02 }));
const DOCUMENT = createTestDocument('oak.csv', CSV_TEXT);
const SOUND_SECTION = createSectionWithTomogram(
  createTestTomographyFile(() => 1500, { stepM: 0.05 }),
);

async function replaceFile(document: PickedDocument) {
  const rendered = await renderSectionScreen(TomographyScreen, [SOUND_SECTION]);
  rendered.adapters.documentPicker.pickDocument.mockResolvedValue(document);
  await pressButton('Replace file');
  return rendered;
}

describe('TomographyScreen', () => {
  it('stores the imported file under the key that the section names', async () => {
    const { session, getSections } = await replaceFile(DOCUMENT);
    await screen.findByText('oak.csv');

    expect(await session.files.readText(getSections()[0].tomographyFileKey!)).toBe(CSV_TEXT);
  });

  it('resolves gradual decay with the chosen reference', async () => {
    const { getSections } = await replaceFile(DOCUMENT);

    await pressButton('Choose');
    await pressControl('radio', /^95th percentile.*Safety factor/);
    await pressButton('Use this velocity');

    expect(getSections()[0].tomogram).toMatchObject({
      reference: 'percentile95',
      isReferenceChoicePending: false,
    });
  });

  it('counts a gap in the readings as decay once it is called a cavity', async () => {
    const points = omitCavity(
      sampleField(() => 1500, { stepM: 0.02 }),
      0.05,
    );
    await replaceFile(createTestDocument('oak.csv', formatTomographyCsv(points)));

    await pressButton('Choose');
    await pressButton(/^It is a cavity/);

    expect(screen.getByLabelText('Tomogram at 1.0 m with 1 decay area')).toBeOnTheScreen();
  });

  it('opens one picker for a double tap', async () => {
    const { adapters } = await renderSectionScreen(TomographyScreen, [SOUND_SECTION]);
    adapters.documentPicker.pickDocument.mockReturnValue(new Promise(() => {}));

    await pressButton('Replace file');
    await pressButton('Replace file');

    expect(adapters.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
  });

  it('does not offer to keep gradual decay as a drawing before its extent is chosen', async () => {
    const section = createSectionWithTomogram(
      createTestTomographyFile(GRADUAL_FIELD, { stepM: 0.02 }),
    );
    await renderSectionScreen(TomographyScreen, [section]);

    await pressButton('Remove file');

    await screen.findByText('Remove the file and its decay');
    expect(screen.queryByText('Keep its decay as a drawn area')).toBeNull();
  });

  it('asks for the opening when decay reaches the edge of the tomogram', async () => {
    const file = createTestTomographyFile(createHollowField(0.15, [0.15, 0]), { radiusM: 0.27 });

    await renderSectionScreen(TomographyScreen, [createSectionWithTomogram(file)]);

    expect(await screen.findByRole('button', { name: 'Draw the opening' })).toBeOnTheScreen();
  });

  it.each<[string, PickedDocument, RegExp]>([
    ['is malformed', createTestDocument('oak.csv', 'tag,species'), /no header row/],
    ['is over 20 MB', { ...DOCUMENT, sizeBytes: 25 * 1024 * 1024 }, /The file is 25 MB/],
    [
      'is of another size',
      createTestDocument(
        'oak.csv',
        formatTomographyCsv(sampleField(() => 1500, { radiusM: 1, stepM: 0.1 })),
      ),
      /is 19\d cm across and the outline is 60 cm/,
    ],
    [
      'cannot be read',
      { ...DOCUMENT, readBytes: () => Promise.reject(new Error('EIO')) },
      /could not be read/,
    ],
  ])('leaves the section unchanged when the file %s', async (_, document, expectedCause) => {
    const { getSections } = await replaceFile(document);

    await screen.findByText(expectedCause);

    expect(getSections()).toEqual([SOUND_SECTION]);
  });

  it('shows "Tomography file not recognised" above the cause', async () => {
    await replaceFile(createTestDocument('oak.csv', 'x_m,y_m,speed\n0,0,1200'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^Tomography file not recognised.*no velocity_ms column/,
    );
  });

  it('leaves the section unchanged when the import is cancelled', async () => {
    let resolveBytes: (bytes: Uint8Array) => void;
    const bytes = new Promise<Uint8Array>((resolve) => (resolveBytes = resolve));
    const { getSections } = await replaceFile({ ...DOCUMENT, readBytes: () => bytes });

    await pressButton('Cancel');
    await act(async () => resolveBytes(Buffer.from(CSV_TEXT)));

    await screen.findByText('Replace file');
    expect(getSections()).toEqual([SOUND_SECTION]);
  });
});
