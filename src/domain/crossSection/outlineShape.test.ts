import { analyseSection } from '@/domain/statics/analyseSection';

import { createCircularOutline, createEllipticalOutline } from './outlineShape';

it.each([
  ['circle of 5 cm', createCircularOutline(5), 0.025 ** 3],
  ['circle of 1,000 cm', createCircularOutline(1000), 5 ** 3],
  ['ellipse of 120 × 30 cm', createEllipticalOutline(120, 30, 17), 0.6 * 0.15 ** 2],
])('gives a typed %s the modulus πab²/4 to within 0.1%%', (_, outline, radiusProductM3) => {
  const { sectionModulusM3 } = analyseSection({ outline, decayPolygons: [] });

  expect(Math.abs(sectionModulusM3 / ((Math.PI / 4) * radiusProductM3) - 1)).toBeLessThan(0.001);
});
