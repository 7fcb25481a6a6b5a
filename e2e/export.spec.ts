import {
  createTestComputedAssessment,
  createTestFinalAssessment,
} from '@/domain/assessment/testing/assessments';
import { openArchive } from '@/testing/archives';

import {
  getButton,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from './steps/controls';
import { deleteAccountFromOtherDevice, injectRenderError, shareFile } from './steps/export';
import { openTreeWithHistory } from './steps/history';
import { enterMeasurements, getMeasurementField } from './steps/measurements';
import { openTree } from './steps/trees';
import { openStep, startAssessment } from './steps/wizard';
import { expect, test } from './support/fixtures';

/** Reads the signature and the IHDR chunk. */
function readPngHeader(png: Buffer) {
  return {
    format: png.toString('ascii', 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
}

test('an offline export holds every row and a full-height image of each result', async ({
  page,
  account,
}) => {
  const assessments = [
    createTestFinalAssessment({ safetyFactor: 1.2 }),
    createTestComputedAssessment({ sequence: 2, safetyFactor: 0.9 }),
  ];
  await openTreeWithHistory(page, account, assessments, {
    speciesName: 'Chêne pédonculé',
    notes: '=1+1',
  });
  await navigateBack(page);
  await pressDevControls(page, 'Airplane mode');
  await openTab(page, 'Export');

  const { bytes } = await shareFile(getButton(page, 'Export 1 tree'));

  const archive = await openArchive([bytes]);
  const imagePaths = ['results/T-001-assessment-1.png', 'results/T-001-assessment-2-draft.png'];
  expect(archive.paths).toEqual([
    'assessments.csv',
    'cross-sections.csv',
    ...imagePaths,
    'trees.csv',
    'trees.geojson',
  ]);
  expect(await archive.readRows('trees.csv')).toMatchObject([
    { tag: 'T-001', species: 'Chêne pédonculé', notes: "'=1+1", status: 'monitor' },
  ]);
  expect(await archive.readRows('assessments.csv')).toMatchObject([
    { state: 'final', status: 'monitor', height_m: '20', image: imagePaths[0] },
    { state: 'computed', status: 'critical', height_m: '20', image: imagePaths[1] },
  ]);
  expect(await archive.readRows('cross-sections.csv')).toHaveLength(2);
  for (const path of imagePaths) {
    const { format, width, height } = readPngHeader(await archive.readBytes(path));
    expect(format).toBe('PNG');
    // A phone's screen is about twice as tall as it is wide.
    expect(height / width).toBeGreaterThan(4);
  }
});

test('a final result shares its report', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [createTestFinalAssessment({ safetyFactor: 1.2 })]);
  await getButton(page, /^Assessment 1,/).click();

  const { bytes } = await shareFile(getButton(page, 'Share as PDF'));

  const reportPage = await page.context().newPage();
  await reportPage.setContent(bytes.toString());
  await expect(reportPage.locator('body')).toContainText('Safety factor at 25 m/s 1.20 Monitor');
});

test('the data of an account deleted elsewhere can still be exported', async ({
  page,
  account,
}) => {
  await openTreeWithHistory(page, account, [createTestFinalAssessment()]);
  await deleteAccountFromOtherDevice(page, account);

  const { bytes } = await shareFile(getButton(page, 'Export my data'));

  expect((await openArchive([bytes])).paths).toContain('results/T-001-assessment-1.png');
});

test('the draft survives a render error and a restart', async ({ page, account }) => {
  await openTreeWithHistory(page, account, []);
  await startAssessment(page);
  await openStep(page, 'Measurements');
  await enterMeasurements(page, { heightM: 23.5 });
  await navigateBack(page);

  await injectRenderError(page, 23.5);
  await getButton(page, /^Measurements,/).click();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await getButton(page, 'Restart').click();

  await openTree(page, 'T-001');
  await getButton(page, /^Assessment 1,/).click();
  await openStep(page, 'Measurements');
  await expect(getMeasurementField(page, 'heightM')).toHaveValue('23.5');
});
