import { TEST_TIMESTAMP } from '@/testing/records';

import { editDistance } from './createMeasurement';
import { createTestMeasurement } from './testing/measurements';

it.each([
  { value: 12.5, expectedSource: 'rangefinder' },
  { value: 13, expectedSource: 'manual' },
])('tags a 12.5 m distance edited to $value as $expectedSource', ({ value, expectedSource }) => {
  const distance = createTestMeasurement('distance', 12.5, { source: 'rangefinder' });

  const edited = editDistance(distance, { note: 'Footpath', value, measuredAt: TEST_TIMESTAMP });

  expect(edited.source).toBe(expectedSource);
});
