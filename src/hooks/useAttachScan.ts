import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { findSectionAtHeight } from '@/domain/crossSection/sectionList';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import { extractSections } from '@/domain/pointCloud/measureScan';
import type { PreparedScan } from '@/domain/pointCloud/prepareScan';
import type { Scan } from '@/domain/records';
import { applyScan } from '@/domain/scan/applyScan';
import { runTask } from '@/domain/task';
import { getScanFileKey } from '@/domain/fileKeys';
import { createId } from '@/services/ids';

import { useDraft } from './useDraft';
import { useSession } from './useSession';

type ScanToAttach = Pick<PreparedScan, 'model' | 'findings'> &
  Pick<Scan, 'method' | 'sourceFileName'>;

/** Stores the result of `prepareScan` and makes it the draft's scan. A failure leaves the draft as it was. */
export function useAttachScan(): UseMutationResult<void, Error, ScanToAttach> {
  const { files, store } = useSession();
  const { assessment, editInputs } = useDraft();

  async function storeScan({ model, method, sourceFileName }: ScanToAttach): Promise<Scan> {
    const id = createId();
    const capturedAt = new Date().toISOString();
    const scan: Scan = {
      id,
      assessmentId: assessment.id,
      method,
      fileKey: getScanFileKey(id),
      sourceFileName,
      sourceFileKey: null,
      photoSet: null,
      job: null,
      pointCount: model.cloud.positions.length / 3,
      uploadState: 'local',
      capturedAt,
      updatedAt: capturedAt,
    };
    await files.writeFile(scan.fileKey, await runTask(writeStoredPly(model.cloud)));
    await store.saveScan(scan);
    return scan;
  }

  async function attachScan(scanToAttach: ScanToAttach): Promise<void> {
    const { model, findings } = scanToAttach;
    const otherHeightsM = assessment.crossSections
      .filter(
        (section) =>
          !findings.sections.some(({ heightM }) => findSectionAtHeight([section], heightM)),
      )
      .map(({ heightM }) => heightM);
    const sections = [
      ...findings.sections,
      ...(await runTask(extractSections(model, otherHeightsM))),
    ];
    const scan = await storeScan(scanToAttach);
    editInputs((draft) => applyScan(draft, scan, { ...findings, sections }, createId));
  }

  return useMutation({ mutationFn: attachScan });
}
