import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { TaskOptions } from '@/domain/task';

interface TaskQueryOptions<Result> {
  queryKey: QueryKey;
  /** Undefined keeps the query idle. */
  run: ((options: Required<TaskOptions>) => Promise<Result>) | undefined;
  cacheTimeMs?: number;
  /** Shows the last result while the next is computed. */
  keepsPreviousResult?: boolean;
}

export type TaskQueryResult<Result> = UseQueryResult<Result> & { progress: number };

/** A query for long work with a large result. It is cancelled when its key changes or on unmount. */
export function useTaskQuery<Result>({
  queryKey,
  run,
  cacheTimeMs = 0,
  keepsPreviousResult = false,
}: TaskQueryOptions<Result>): TaskQueryResult<Result> {
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey,
    queryFn: run ? ({ signal }) => run({ signal, onProgress: setProgress }) : skipToken,
    staleTime: Infinity,
    gcTime: cacheTimeMs,
    structuralSharing: false,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
  if (query.isFetching) return { ...query, progress };
  return { ...query, progress: query.isSuccess && !query.isPlaceholderData ? 1 : 0 };
}
