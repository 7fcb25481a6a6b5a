import {
  clearField,
  confirmMeasurements,
  offerMeasurement,
  overtypeField,
  recordMeasurement,
  removeMeasurement,
  submitMeasurement,
} from './recordMeasurement';
import { getMeasurements, getPendingMeasurement, getSelectedMeasurement } from './selectors';
import { createMeasuredAssessment, createTestMeasurement } from './testing/measurements';

const createLaserHeight = (value: number) =>
  createTestMeasurement('heightM', value, { source: 'rangefinder', uncertainty: 0.3 });
const createScanHeight = (value: number) =>
  createTestMeasurement('heightM', value, { source: 'scan', uncertainty: 0.5 });
const createTypedHeight = (value: number) => createTestMeasurement('heightM', value);

describe('recordMeasurement', () => {
  it('sets only the crown width of the measured axis', () => {
    const assessment = createMeasuredAssessment(createTestMeasurement('crownWidthYM', 14));

    expect(assessment).toMatchObject({ crownWidthXM: null, crownWidthYM: 14 });
  });

  it('keeps an earlier instrument reading, deselected', () => {
    const assessment = createMeasuredAssessment(createLaserHeight(20), createLaserHeight(21));

    expect(assessment.measurements).toMatchObject([
      { value: 20, isSelected: false },
      { value: 21, isSelected: true },
    ]);
  });

  it('keeps at most 11 measurements of a field', () => {
    const readings = Array.from({ length: 30 }, () => createLaserHeight(20));

    expect(createMeasuredAssessment(...readings).measurements).toHaveLength(11);
  });

  it('appends distances', () => {
    const distances = [12, 30].map((value) => createTestMeasurement('distance', value));

    expect(getMeasurements(createMeasuredAssessment(...distances), 'distance')).toHaveLength(2);
  });

  it('resolves a disagreement in favour of the recorded value', () => {
    const laserHeight = createLaserHeight(20);
    const disputed = offerMeasurement(createMeasuredAssessment(laserHeight), createScanHeight(17));

    const assessment = recordMeasurement(disputed, laserHeight);

    expect(getPendingMeasurement(assessment, 'heightM')).toBeUndefined();
  });
});

describe('offerMeasurement', () => {
  it('fills an empty field', () => {
    expect(offerMeasurement(createMeasuredAssessment(), createScanHeight(17)).heightM).toBe(17);
  });

  it('replaces a carried-over value', () => {
    const assessment = createMeasuredAssessment({ ...createLaserHeight(20), isCarriedOver: true });

    expect(offerMeasurement(assessment, createScanHeight(22)).heightM).toBe(22);
  });

  it('replaces the value of an earlier scan', () => {
    const assessment = createMeasuredAssessment(createScanHeight(17));

    expect(offerMeasurement(assessment, createScanHeight(22)).measurements).toMatchObject([
      { value: 22, isSelected: true },
    ]);
  });

  it.each([
    { scanHeightM: 20.7, isPending: false },
    { scanHeightM: 20.9, isPending: true },
  ])('stores $scanHeightM ± 0.5 beside 20 ± 0.3 with isPending $isPending', (testCase) => {
    const measured = createMeasuredAssessment(createLaserHeight(20));

    const assessment = offerMeasurement(measured, createScanHeight(testCase.scanHeightM));

    expect(assessment.heightM).toBe(20);
    expect(assessment.measurements[1].isPending).toBe(testCase.isPending);
  });
});

describe('submitMeasurement', () => {
  it('selects a value that agrees with another source', () => {
    const assessment = createMeasuredAssessment(createScanHeight(20.4));

    expect(submitMeasurement(assessment, createLaserHeight(20)).heightM).toBe(20);
  });

  it('leaves a value that disagrees with another source pending', () => {
    const scanned = createMeasuredAssessment(createScanHeight(17));

    const assessment = submitMeasurement(scanned, createLaserHeight(20));

    expect(getPendingMeasurement(assessment, 'heightM')?.value).toBe(20);
  });

  it('keeps a typed DBH in use while a taped one disagrees with it', () => {
    const typed = createMeasuredAssessment(createTestMeasurement('dbhCm', 60));
    const taped = createTestMeasurement('dbhCm', 71, { method: 'girth' });

    expect(submitMeasurement(typed, taped).dbhCm).toBe(60);
  });
});

describe('overtypeField', () => {
  it('makes the source manual', () => {
    const measured = createMeasuredAssessment(createLaserHeight(20));

    const assessment = overtypeField(measured, 'heightM', createTypedHeight(23));

    expect(getSelectedMeasurement(assessment, 'heightM')).toMatchObject({
      value: 23,
      source: 'manual',
      uncertainty: null,
    });
  });

  it('replaces the previous typed value', () => {
    const typed = createMeasuredAssessment(createTypedHeight(2));

    expect(overtypeField(typed, 'heightM', createTypedHeight(23)).measurements).toHaveLength(1);
  });

  it('empties the field while the typed value is implausible', () => {
    const typed = createMeasuredAssessment(createTypedHeight(6));

    const assessment = overtypeField(typed, 'heightM', createTypedHeight(65));

    expect(assessment.heightM).toBeNull();
    expect(getPendingMeasurement(assessment, 'heightM')?.value).toBe(65);
  });
});

it('clearField keeps an instrument reading as an alternative', () => {
  const assessment = clearField(createMeasuredAssessment(createLaserHeight(20)), 'heightM');

  expect(assessment).toMatchObject({ heightM: null, measurements: [{ isSelected: false }] });
});

it('confirmMeasurements dates a carried-over value to the confirmation', () => {
  const carriedOver = { ...createLaserHeight(20), isCarriedOver: true };
  const measuredAt = '2027-05-01T09:00:00.000Z';

  const assessment = confirmMeasurements(
    createMeasuredAssessment(carriedOver),
    [carriedOver],
    measuredAt,
  );

  expect(assessment.measurements).toMatchObject([{ isCarriedOver: false, measuredAt }]);
});

it('removeMeasurement removes only the given distance', () => {
  const [first, second] = [12, 30].map((value) => createTestMeasurement('distance', value));

  const assessment = removeMeasurement(createMeasuredAssessment(first, second), first);

  expect(assessment.measurements).toMatchObject([{ value: 30 }]);
});
