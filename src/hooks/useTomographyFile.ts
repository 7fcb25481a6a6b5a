import type { UseQueryResult } from '@tanstack/react-query';

import { runTask } from '@/domain/task';
import { readTomographyFile, type TomographyFile } from '@/domain/tomography/readTomographyFile';

import { useSession } from './useSession';
import { useTaskQuery } from './useTaskQuery';

/** A parsed file can take tens of megabytes, so it leaves the cache soon after its last use. */
const CACHE_TIME_MS = 30_000;

export function getTomographyFileQueryKey(fileKey: string | null): unknown[] {
  return ['tomographyFiles', fileKey];
}

/** Reads a stored tomography file, downloading it if necessary. Idle when `fileKey` is null. */
export function useTomographyFile(fileKey: string | null): UseQueryResult<TomographyFile> {
  const { files } = useSession();
  return useTaskQuery({
    queryKey: getTomographyFileQueryKey(fileKey),
    run: fileKey
      ? async (options) =>
          runTask(readTomographyFile(await files.readText(fileKey, options)), options)
      : undefined,
    cacheTimeMs: CACHE_TIME_MS,
  });
}
