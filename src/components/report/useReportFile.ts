import { useId } from 'react';

import type { OutgoingFile } from '@/adapters/sharing/sharingAdapter';
import type { ResultProps } from '@/components/result/resultProps';
import { listFinals } from '@/domain/assessment/assessmentHistory';
import { formatResultName } from '@/domain/export/fileNames';
import { TaskCancelledError, type TaskOptions } from '@/domain/task';
import { useAdapters } from '@/hooks/useAdapters';
import { useDefaultWoodStrength } from '@/hooks/useDefaultWoodStrength';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { useTaskQuery, type TaskQueryResult } from '@/hooks/useTaskQuery';
import { useTaxon } from '@/hooks/useTaxon';
import { useUnits } from '@/hooks/useUnits';
import { FileUnavailableError } from '@/services/files/fileStore';

import { renderReport } from './renderReport';
import type { ReportPhoto } from './reportData';

interface ReportFile {
  file: OutgoingFile;
  missingPhotoCount: number;
}

/** Prints the report on mount. Unmounting cancels it. */
export function useReportFile({ tree, assessment }: ResultProps): TaskQueryResult<ReportFile> {
  const { printer, sharing } = useAdapters();
  const { store, files } = useSession();
  const { displayName, email } = useProfile();
  const taxon = useTaxon(tree.taxonId);
  const defaultStrengthMPa = useDefaultWoodStrength(tree).woodStrengthMPa;
  const units = useUnits();

  async function readDataUri(fileKey: string, signal: AbortSignal): Promise<string | null> {
    try {
      return await printer.inlinePhoto(await files.getUri(fileKey, { signal }));
    } catch (error) {
      if (error instanceof FileUnavailableError) return null;
      throw error;
    }
  }

  async function readPhotos({ signal, onProgress }: Required<TaskOptions>): Promise<ReportPhoto[]> {
    const photos: ReportPhoto[] = [];
    for (const photo of assessment.health.photos) {
      photos.push({ ...photo, dataUri: await readDataUri(photo.fileKey, signal) });
      if (signal.aborted) throw new TaskCancelledError();
      // Printing is the last step.
      onProgress(photos.length / (assessment.health.photos.length + 1));
    }
    return photos;
  }

  async function printReport(options: Required<TaskOptions>): Promise<ReportFile> {
    const photos = await readPhotos(options);
    const report = renderReport({
      tree,
      assessment,
      scientificName: taxon?.scientificName ?? null,
      defaultStrengthMPa,
      assessorName: assessment.state === 'final' ? assessment.assessorName : displayName || email,
      finals: listFinals(await store.readTreeAssessments(tree.id)),
      photos,
      units,
    });
    const { bytes, mimeType, fileExtension } = await printer.printDocument(report);
    if (options.signal.aborted) throw new TaskCancelledError();
    const file = sharing.createFile(
      `${formatResultName(tree.tag, assessment)}.${fileExtension}`,
      mimeType,
    );
    file.appendBytes(bytes);
    return { file, missingPhotoCount: photos.filter((photo) => photo.dataUri === null).length };
  }

  return useTaskQuery({ queryKey: ['reportFile', useId()], run: printReport });
}
