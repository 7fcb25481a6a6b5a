import { convertToScenePosition } from '@/domain/planeFrame';
import type { StemNode } from '@/domain/pointCloud/types';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { createSectionPlane, listDrawableSections } from './sectionPlanes';
import { matchCloseTo } from './testing/camera';
import { createTestExtraction } from './testing/extraction';

const stemAxis: StemNode[] = [{ centerM: [0.2, 0.1, 1], radiusM: 0.3, outerRadiusM: 0.3 }];
const extractedSection = createTestCrossSection({
  extraction: createTestExtraction({ scanId: 'scan-1', originM: [3, 0, 1], normal: [0.6, 0, 0.8] }),
});

it('returns an extracted outline to its plane in the same scan', () => {
  const { frame } = createSectionPlane(extractedSection, stemAxis, 'scan-1');
  expect(frame).toMatchObject({ origin: [3, 0, 1], normal: [0.6, 0, 0.8] });
});

it('centres an outline from another scan on the stem', () => {
  const { frame } = createSectionPlane(extractedSection, stemAxis, 'scan-2');
  expect(frame.origin).toEqual(matchCloseTo([0.2, 0.1, 1]));
});

it('centres an outline drawn away from its origin on the stem', () => {
  const section = createTestCrossSection({ outline: createTestCircle(0.3, [2, -1]) });
  const { frame } = createSectionPlane(section, stemAxis, undefined);
  expect(convertToScenePosition(frame, [2, -1])).toEqual(matchCloseTo([0.2, 0.1, 1]));
});

it('omits a section whose outline is blank', () => {
  expect(listDrawableSections([createTestCrossSection({ outline: [] })])).toEqual([]);
});
