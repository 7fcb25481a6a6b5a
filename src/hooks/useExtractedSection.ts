import { skipToken, useQuery } from '@tanstack/react-query';

import { cutSection } from '@/domain/pointCloud/extractSection';
import type { ExtractedSection } from '@/domain/pointCloud/types';
import { runTask } from '@/domain/task';

import { useScanModel } from './useScanModel';

interface ExtractedSectionQuery {
  /** Undefined until the scan has been loaded and cut. */
  extracted: ExtractedSection | undefined;
  isError: boolean;
  retry: () => void;
}

/** Cuts a stored scan at `heightM`. Idle while either argument is missing. */
export function useExtractedSection(
  scanId: string | undefined,
  heightM: number | null,
): ExtractedSectionQuery {
  const modelQuery = useScanModel(scanId);
  const model = modelQuery.data;
  const sectionQuery = useQuery({
    queryKey: ['extractedSections', scanId, heightM],
    queryFn:
      model && heightM !== null
        ? ({ signal }) => runTask(cutSection(model, heightM), { signal })
        : skipToken,
    staleTime: Infinity,
    // A cached query would keep the whole model in memory through its `queryFn`.
    gcTime: 0,
  });
  return {
    extracted: sectionQuery.data,
    isError: modelQuery.isError || sectionQuery.isError,
    retry: () => void (model ? sectionQuery : modelQuery).refetch(),
  };
}
