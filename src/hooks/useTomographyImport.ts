import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { applyTomogram } from '@/domain/crossSection/applyTomogram';
import { decodeUtf8 } from '@/domain/csv/decodeUtf8';
import { runTask, TaskCancelledError } from '@/domain/task';
import { assertTomographyFileSize } from '@/domain/tomography/parseTomographyCsv';
import { readTomographyFile } from '@/domain/tomography/readTomographyFile';
import { createId } from '@/services/ids';

import { useAdapters } from './useAdapters';
import { useDraftSections } from './useDraftSections';
import { useSession } from './useSession';
import { getTomographyFileQueryKey } from './useTomographyFile';

export interface TomographyImport {
  startImport: () => void;
  cancelImport: () => void;
  /** From 0 to 1 while a picked file is being read, and otherwise null. */
  progress: number | null;
  /** Why the last import left the section unchanged. */
  error: Error | null;
}

/** Picks a file and gives its decay to a section of the draft. Unmounting cancels the import. */
export function useTomographyImport(sectionId: string): TomographyImport {
  const { documentPicker, haptics } = useAdapters();
  const { files } = useSession();
  const { editSections } = useDraftSections();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<number | null>(null);
  const mutationKey = ['tomographyImport', sectionId];

  async function importFile({ signal }: AbortController): Promise<void> {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    assertTomographyFileSize(document.sizeBytes);
    setProgress(0);
    const text = await runTask(decodeUtf8(await document.readBytes()), { signal });
    const file = await runTask(readTomographyFile(text), { signal, onProgress: setProgress });

    const source = {
      fileName: document.name,
      fileKey: `${createId()}.csv`,
      measuredAt: new Date().toISOString(),
    };
    await files.writeFile(source.fileKey, text);
    if (signal.aborted) return;
    queryClient.setQueryData(getTomographyFileQueryKey(source.fileKey), file);
    editSections((sections) =>
      sections.map((section) =>
        section.id === sectionId ? applyTomogram(section, file, source) : section,
      ),
    );
    haptics.playSuccess();
  }

  const {
    mutate,
    variables: controller,
    error,
  } = useMutation({
    mutationKey,
    mutationFn: importFile,
    onSettled: () => setProgress(null),
  });
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    startImport() {
      // A second picker is refused while the first is open, and would abort the first import.
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(new AbortController());
    },
    cancelImport: () => controller?.abort(),
    progress,
    error: error instanceof TaskCancelledError ? null : error,
  };
}
