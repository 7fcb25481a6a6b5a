import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createScan } from '@/domain/capture/createScan';
import { findSectionAtHeight } from '@/domain/crossSection/sectionList';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import { extractSections } from '@/domain/pointCloud/measureScan';
import type { PreparedScan } from '@/domain/pointCloud/prepareScan';
import type { Scan } from '@/domain/records';
import { applyScan } from '@/domain/scan/applyScan';
import { runTask } from '@/domain/task';
import { createId } from '@/services/ids';
import type { ScanSource } from '@/services/scans/scanSources';

import { useDraft } from './useDraft';
import { useSession } from './useSession';

type ScanToAttach = Pick<PreparedScan, 'model' | 'findings'> & { source: ScanSource };

/** Stores the result of `prepareScan` and makes it the draft's scan. A failure keeps the source. */
export function useAttachScan(): UseMutationResult<void, Error, ScanToAttach> {
  const { files, store } = useSession();
  const { assessment, editInputs, flush } = useDraft();

  async function storeScan({ model, source }: ScanToAttach): Promise<Scan> {
    const scan = createScan({
      id: createId(),
      assessmentId: assessment.id,
      method: source.method,
      sourceFileName: source.sourceFileName,
      capturedAt: source.capturedAt,
      pointCount: model.cloud.positions.length / 3,
    });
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
    await flush();
    // Another device may have finalised the draft, and then it has not taken the scan.
    const storedAssessment = await store.readAssessment(assessment.id);
    if (storedAssessment?.scanIds.includes(scan.id)) await scanToAttach.source.deleteInputs?.();
  }

  return useMutation({ mutationFn: attachScan });
}
