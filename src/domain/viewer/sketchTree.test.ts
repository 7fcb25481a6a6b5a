import { createTestAssessment } from '@/testing/records';

import { findMeasuredShape } from './measuredShape';
import { sketchTree } from './sketchTree';

it.each([
  ['a tall, narrow tree', { heightM: 45, crownWidthXM: 4 }],
  ['a low, wide tree', { heightM: 9, crownBaseM: 2, crownWidthXM: 26 }],
  ['a trunk without a crown', { heightM: null }],
])('keeps %s inside the square', (_, overrides) => {
  const strokes = sketchTree(findMeasuredShape(createTestAssessment(overrides))!, 100);
  const coordinates = strokes.flatMap(({ path }) => path.split(/[MLh ]/).map(Number));
  expect(coordinates.filter((coordinate) => !(coordinate >= 0 && coordinate <= 100))).toEqual([]);
});
