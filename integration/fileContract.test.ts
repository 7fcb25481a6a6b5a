import {
  createDeletion,
  createUpsert,
  registerTestClient,
  type TestClient,
} from '@dev/backend/testClient';

import { createTestScan } from '@/services/sync/testing/records';
import { createTestAssessment, createTestTree } from '@/testing/records';

import { describeContract, getError } from './support/describeContract';

const FILE_TEXT = 'ply\nend_header\n';
const FILE_CONTENT = Buffer.from(FILE_TEXT);

const tree = createTestTree();
const draft = createTestAssessment({ treeId: tree.id });
const scan = createTestScan({ assessmentId: draft.id });
const scanPath = `/scans/${scan.id}/file`;

describeContract((getServer) => {
  let client: TestClient;

  beforeEach(async () => {
    client = await registerTestClient(getServer().apiUrl);
    await client.pushItems([
      createUpsert('trees', tree),
      createUpsert('assessments', draft),
      createUpsert('scans', scan),
    ]);
  });

  it('asks for the file of a new scan', async () => {
    expect(await client.pushItems([createUpsert('scans', scan)])).toMatchObject([
      { missingFileKeys: [scan.fileKey], serverRecord: { record: { uploadState: 'local' } } },
    ]);
  });

  it('marks a scan as uploaded once its file has arrived', async () => {
    await client.uploadFile(scanPath, FILE_CONTENT);
    expect(await client.pushItems([createUpsert('scans', scan)])).toMatchObject([
      { missingFileKeys: [], serverRecord: { record: { uploadState: 'uploaded' } } },
    ]);
  });

  it('serves an uploaded file by scan id and by key', async () => {
    await client.uploadFile(scanPath, FILE_CONTENT);
    expect((await client.http.get(scanPath)).data).toBe(FILE_TEXT);
    expect((await client.http.get(`/files/${scan.fileKey}`)).data).toBe(FILE_TEXT);
  });

  it.each([
    ['422 sizeMismatch', { sizeBytes: 1 }],
    ['422 checksumMismatch', { md5: '0'.repeat(32) }],
  ])('stores nothing after a %s', async (error, digest) => {
    expect(await getError(client.uploadFile(scanPath, FILE_CONTENT, digest))).toBe(error);
    expect(await getError(client.http.get(scanPath))).toBe('404 notFound');
  });

  it('refuses to replace a stored file', async () => {
    await client.uploadFile(scanPath, FILE_CONTENT);
    expect(await getError(client.uploadFile(scanPath, Buffer.from('other')))).toBe(
      '409 fileConflict',
    );
  });

  it('keeps a scan that another assessment carried over', async () => {
    const laterDraft = createTestAssessment({ treeId: tree.id, scanIds: [scan.id] });
    await client.uploadFile(scanPath, FILE_CONTENT);
    await client.pushItems([
      createUpsert('assessments', laterDraft),
      createDeletion('assessments', draft),
    ]);
    expect((await client.http.get(scanPath)).data).toBe(FILE_TEXT);
  });

  it('removes the file with its tree', async () => {
    await client.uploadFile(scanPath, FILE_CONTENT);
    await client.pushItems([createDeletion('trees', tree)]);
    expect(await getError(client.http.get(`/files/${scan.fileKey}`))).toBe('404 notFound');
  });

  it('hides the file from another account', async () => {
    await client.uploadFile(scanPath, FILE_CONTENT);
    const otherClient = await registerTestClient(getServer().apiUrl);
    expect(await getError(otherClient.http.get(scanPath))).toBe('404 notFound');
  });
});
