import { runTaskSync } from '@/domain/task';
import { UNIT_FORMATTERS } from '@/domain/units';

import { describeTomographyProblem } from './describeTomographyProblem';
import { parseTomographyCsv } from './parseTomographyCsv';
import { readTomographyFile } from './readTomographyFile';
import type { TomographyError } from './tomographyError';

const HEADER = 'x_m,y_m,velocity_ms';

function getCause(text: string) {
  try {
    runTaskSync(readTomographyFile(text));
    return null;
  } catch (error) {
    return describeTomographyProblem((error as TomographyError).problem, UNIT_FORMATTERS.metric);
  }
}

describe('parseTomographyCsv', () => {
  it.each([
    ['the documented format', `${HEADER}\n-0.1,0.25,1250\n0,0.5,480.5`],
    ['semicolons and decimal commas', 'x_m;y_m;velocity_ms\n-0,1;0,25;1250\n0;0,5;480,5\n'],
    ['tabs', 'x_m\ty_m\tvelocity_ms\n-0.1\t0.25\t1250\n0\t0.5\t480.5\n'],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n-0.1,0.25,1250\r\n0,0.5,480.5\r\n`],
    ['CR line ends', `${HEADER}\r-0.1,0.25,1250\r0,0.5,480.5\r`],
    ['other letter case', 'X_M, Y (m) ,Velocity (m/s)\n-0.1, 0.25, 1250\n0, 0.5, 480.5'],
    ['other column order', 'velocity_ms,y_m,x_m\n1250,0.25,-0.1\n480.5,0.5,0'],
    ['extra columns', `id,${HEADER},note\n1,-0.1,0.25,1250,"north, dry"\n2,0,0.5,480.5,`],
    ['title rows', `Lime; Abbey Park\n\n${HEADER}\n-0.1,0.25,1250\n0,0.5,480.5`],
    ['blank rows', `${HEADER}\n\n-0.1,0.25,1250\n  \n0,0.5,480.5\n,,\n`],
    ['a thousands comma', `${HEADER}\n-0.1,0.25,"1,250"\n0,0.5,480.5`],
    ['a thousands point', 'x_m;y_m;velocity_ms\n-0,1;0,25;1.250,0\n0;0,5;480,5'],
    ['exponents', `${HEADER}\n-1E-1,2.5e-1,1.25E+03\n0,0.5,480.5`],
  ])('reads a file with %s', (_, text) => {
    expect(parseTomographyCsv(text)).toEqual([
      { xM: -0.1, yM: 0.25, velocityMs: 1250 },
      { xM: 0, yM: 0.5, velocityMs: 480.5 },
    ]);
  });

  it('reads every row of a file that spans several batches', () => {
    expect(parseTomographyCsv(`${HEADER}\n${'0.1,0.2,1200\n'.repeat(9000)}`)).toHaveLength(9000);
  });

  it('throws "Tomography file not recognised" on a malformed file', () => {
    expect(() => parseTomographyCsv('tag,species\nT-001,Oak')).toThrow(
      'Tomography file not recognised',
    );
  });
});

describe('a rectangular grid export', () => {
  function formatGrid(getVelocityCell: (radiusM: number) => string) {
    const positionsM = [-0.2, -0.1, 0, 0.1, 0.2];
    const rows = positionsM.flatMap((yM) =>
      positionsM.map((xM) => `${xM},${yM},${getVelocityCell(Math.hypot(xM, yM))}`),
    );
    return [HEADER, ...rows].join('\n');
  }

  it.each(['', 'NaN', '#N/A', '0', '-9999'])('skips "%s" outside the trunk', (marker) => {
    const text = formatGrid((radiusM) => (radiusM > 0.21 ? marker : '1200'));

    expect(parseTomographyCsv(text)).toHaveLength(13);
  });

  it('is rejected when a cell inside the trunk has no velocity', () => {
    const text = formatGrid((radiusM) => (radiusM > 0.21 || radiusM === 0 ? '0' : '1200'));

    expect(getCause(text)).toContain('Row 14 has no velocity and may be inside the trunk');
  });
});

describe('the cause of a rejected file', () => {
  it.each([
    ['an empty file', ' \n', 'The file is empty'],
    ['a binary file', 'PK\u0003\u0004\0\0', 'not plain text'],
    ['a missing header', '0.1,0.2,1200', 'no header row'],
    ['a missing column', 'x_m;y_m;speed\n0;0;1200', 'no velocity_ms column'],
    ['a header without rows', `${HEADER}\n`, 'no rows of readings'],
    ['a word in a cell', `Title\n${HEADER}\n0,0,1200\n0,n/a,1200`, 'Row 4 has “n/a” for y_m'],
    ['an empty cell', `${HEADER}\n,0,1200`, 'Row 2 has no value for x_m'],
    ['a truncated row', `${HEADER}\n0,0,1200\n0.1,0`, 'Row 3 has no value for velocity_ms'],
    ['an infinite value', `${HEADER}\nInfinity,0,1200`, 'Row 2 has “Infinity” for x_m'],
    [
      'a lone no-data marker',
      `${HEADER}\n0,0,900\n1,0,900\n0,1,900\n1,1,-9999`,
      'Row 5 has no velocity',
    ],
    ['positions in cm', 'x_cm,y_cm,velocity_ms\n0,0,1200', 'Positions must be in metres'],
    ['velocities in km/s', `${HEADER}\n0,0,1.2`, 'must be in metres per second'],
    [
      'an unclosed quote',
      `${HEADER},note\n0,0,1200,"dry\n0,1,400,wet`,
      'Row 2 has a stray quotation mark',
    ],
    [
      'decimal commas in a comma-separated file',
      `${HEADER}\n0,15,25,1200`,
      'Row 2 has more values',
    ],
    [
      'collinear points',
      `${HEADER}\n0,0,900\n0.1,0.1,900\n0.3,0.3,900`,
      '3 points cannot cover an area',
    ],
  ])('names %s', (_, text, expectedCause) => {
    expect(getCause(text)).toContain(expectedCause);
  });

  it('counts rows across batches', () => {
    expect(getCause(`${HEADER}\n${'0.1,0.2,1200\n'.repeat(9000)}x,0,1200`)).toContain('Row 9002');
  });

  it('names the size and the limit of a file over 20 MB', () => {
    expect(getCause('0'.repeat(21 * 1024 * 1024))).toContain('21 MB and the limit is 20 MB');
  });
});
