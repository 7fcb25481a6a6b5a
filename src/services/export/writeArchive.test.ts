import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { createTestTreeSummary } from '@/domain/inventory/testing/createTestTreeSummary';
import { TEST_TAXON_INDEX } from '@/domain/inventory/testing/testTaxa';
import type { Assessment } from '@/domain/records';
import { TaskCancelledError } from '@/domain/task';
import { UNIT_FORMATTERS } from '@/domain/units';
import { openArchive } from '@/testing/archives';
import { createTestAssessment, createTestCircle, createTestCrossSection } from '@/testing/records';

import { writeArchive, type ArchiveSource } from './writeArchive';

const FINAL = createTestFinalAssessment();

function createTrees(...tags: string[]) {
  return tags.map((tag) => createTestTreeSummary({ tag }));
}

function createSource(overrides: Partial<ArchiveSource>): ArchiveSource {
  return {
    trees: createTrees('T-001'),
    readAssessments: async () => [FINAL],
    renderResult: async (tree) => new TextEncoder().encode(`image of ${tree.tag}`),
    taxonIndex: TEST_TAXON_INDEX,
    units: UNIT_FORMATTERS.metric,
    ...overrides,
  };
}

async function exportArchive(overrides: Partial<ArchiveSource> = {}) {
  const chunks: Uint8Array[] = [];
  await writeArchive(createSource(overrides), (bytes) => chunks.push(bytes));
  return openArchive(chunks);
}

async function exportRows(path: string, assessment: Assessment, units = UNIT_FORMATTERS.metric) {
  const archive = await exportArchive({ readAssessments: async () => [assessment], units });
  return archive.readRows(path);
}

describe('assessments.csv', () => {
  it('gives the wind load of the closed-form formula in kN', async () => {
    const [row] = await exportRows('assessments.csv', FINAL);

    // 0.5 × 1.226 × 25² × 0.25 × π/4 × 10 × 14 N
    expect(Number(row.wind_load_kn)).toBeCloseTo(10.532, 3);
  });

  it('converts values and headers to imperial units', async () => {
    const [row] = await exportRows('assessments.csv', FINAL, UNIT_FORMATTERS.imperial);

    expect(row).toMatchObject({
      height_ft: '65.6168',
      dbh_in: '23.622',
      design_wind_mph: '55.9234',
    });
  });

  it('leaves the result of a draft empty', async () => {
    const [row] = await exportRows('assessments.csv', createTestAssessment());

    expect(row).toMatchObject({ state: 'draft', status: '', safety_factor: '', image: '' });
  });

  it('keeps a note that starts with "=" as text', async () => {
    const health = { ...FINAL.health, notes: '=1+1, "près"\nde l’étang' };
    const [row] = await exportRows('assessments.csv', { ...FINAL, health });

    expect(row.notes).toBe('\'=1+1, "près"\nde l’étang');
  });
});

describe('cross-sections.csv', () => {
  it('marks the hollow section as governing, with a quarter of its area decayed', async () => {
    const hollowSection = createTestCrossSection({ decayPolygons: [createTestCircle(0.15)] });
    const crossSections = [createTestCrossSection({ heightM: 1.3 }), hollowSection];

    expect(
      await exportRows('cross-sections.csv', createTestFinalAssessment({ crossSections })),
    ).toMatchObject([
      { height_m: '1', is_governing: 'yes', decay_percent: '25' },
      { height_m: '1.3', is_governing: 'no' },
    ]);
  });

  it('gives no decay figure for a section that was not tested', async () => {
    const [row] = await exportRows('cross-sections.csv', FINAL);

    expect(row).toMatchObject({ decay_source: 'assumed_solid', decay_percent: '' });
  });

  it('gives the modulus of a circle, π r³ / 4, in m³', async () => {
    const [row] = await exportRows('cross-sections.csv', FINAL);

    expect(Number(row.section_modulus_m3)).toBeCloseTo(0.0212, 4);
  });
});

it.each(['trees.csv', 'assessments.csv', 'cross-sections.csv'])(
  'starts %s with its only byte order mark',
  async (path) => {
    const archive = await exportArchive();

    expect((await archive.readText(path)).lastIndexOf('\ufeff')).toBe(0);
  },
);

it('writes GeoJSON points as longitude, then latitude', async () => {
  const archive = await exportArchive({
    trees: [createTestTreeSummary({ tag: '=É1', lat: 52.5, lon: -1.25 })],
  });

  expect(JSON.parse(await archive.readText('trees.geojson'))).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [-1.25, 52.5] },
        properties: { tag: '=É1' },
      },
    ],
  });
});

it('links each row to its own image when tags give the same file name', async () => {
  const archive = await exportArchive({ trees: createTrees('É/1', 'é:1') });
  const [, secondRow] = await archive.readRows('assessments.csv');

  expect(secondRow.image).toBe('results/é-1-assessment-1(2).png');
  expect(await archive.readText(secondRow.image)).toBe('image of é:1');
});

it('writes each image before it renders the next', async () => {
  const events: string[] = [];
  const renderResult = async () => {
    events.push('render');
    return new Uint8Array(1);
  };

  await writeArchive(createSource({ trees: createTrees('A', 'B'), renderResult }), () =>
    events.push('write'),
  );

  expect(events.slice(0, 4)).toEqual(['render', 'write', 'render', 'write']);
});

describe('when each step takes a second', () => {
  beforeEach(() => {
    let timeMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1000));
  });
  afterEach(() => jest.restoreAllMocks());

  it('reports progress after each assessment and each table', async () => {
    const source = createSource({ readAssessments: async () => [FINAL, FINAL] });
    const percentages: number[] = [];

    await writeArchive(source, jest.fn(), {
      onProgress: (progress) => percentages.push(Math.round(100 * progress)),
    });

    expect(percentages).toEqual([0, 40, 80, 85, 90, 95, 100]);
  });

  it('writes no further table once an input event aborts signal', async () => {
    const controller = new AbortController();
    const appendBytes = jest.fn(() => setTimeout(() => controller.abort(), 0));
    const source = createSource({ renderResult: null });

    await expect(writeArchive(source, appendBytes, { signal: controller.signal })).rejects.toThrow(
      TaskCancelledError,
    );
    expect(appendBytes).toHaveBeenCalledTimes(1);
  });
});

it('renders no further image once signal is aborted', async () => {
  const controller = new AbortController();
  const renderResult = jest.fn(async () => {
    controller.abort();
    return new Uint8Array(1);
  });
  const source = createSource({ trees: createTrees('A', 'B'), renderResult });

  await expect(writeArchive(source, jest.fn(), { signal: controller.signal })).rejects.toThrow(
    TaskCancelledError,
  );
  expect(renderResult).toHaveBeenCalledTimes(1);
});
