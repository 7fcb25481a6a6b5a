import { range } from 'd3-array';

import type { StemNode } from '@/domain/pointCloud/types';
import type { Assessment, CrossSection } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCrossSection } from '@/testing/records';

import { describeAddRefusal, snapPreviewHeight } from './slicePreview';

describe('snapPreviewHeight', () => {
  const stemAxis: StemNode[] = [{ centerM: [0, 0, 6], radiusM: 0.3, outerRadiusM: 0.3 }];

  it('rounds to 0.1 m in metric units', () => {
    expect(snapPreviewHeight(0.27, stemAxis, 'metric')).toBe(0.3);
  });

  it('rounds 1.33 m to 4.5 ft in imperial units', () => {
    expect(snapPreviewHeight(1.33, stemAxis, 'imperial')).toBe(1.3716);
  });

  it('stays above the ground', () => {
    expect(snapPreviewHeight(-2, stemAxis, 'metric')).toBe(0.1);
  });

  it('stops at the top of the traced stem', () => {
    expect(snapPreviewHeight(15, stemAxis, 'metric')).toBe(6);
  });
});

describe('describeAddRefusal', () => {
  function getRefusal(preview: Partial<CrossSection>, assessment: Partial<Assessment> = {}) {
    return describeAddRefusal(
      createTestCrossSection({ heightM: 2.5, ...preview }),
      createTestAssessment(assessment),
      UNIT_FORMATTERS.metric,
    );
  }

  it('returns null for a new height below the crown', () => {
    expect(getRefusal({})).toBeNull();
  });

  it('refuses a final assessment', () => {
    expect(getRefusal({}, { state: 'final' })).toMatch(/is final/);
  });

  it('refuses a slice without an outline', () => {
    expect(getRefusal({ outline: [] })).toMatch(/better-scanned/);
  });

  it('refuses the height of an existing section', () => {
    expect(getRefusal({ heightM: 1 })).toMatch(/already a section/);
  });

  it('refuses a height above crownBaseM and names the limit', () => {
    expect(getRefusal({ heightM: 7 }, { crownBaseM: 6.5 })).toMatch(/6\.5\sm/);
  });

  it('refuses a 21st section', () => {
    const crossSections = range(20).map((index) => createTestCrossSection({ heightM: index / 10 }));
    expect(getRefusal({}, { crossSections })).toMatch(/up to 20/);
  });
});
