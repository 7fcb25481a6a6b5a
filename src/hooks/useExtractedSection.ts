import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { extractSection } from '@/domain/pointCloud/extractSection';
import { getScanFileKey } from '@/domain/fileKeys';
import { buildScanModel } from '@/domain/pointCloud/buildScanModel';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import type { ExtractedSection, ScanModel } from '@/domain/pointCloud/types';
import { runTask } from '@/domain/task';

import { useSession } from './useSession';

function useScanModel(scanId: string | undefined): UseQueryResult<ScanModel> {
  const { files } = useSession();
  async function loadModel(fileKey: string): Promise<ScanModel> {
    const { cloud } = await runTask(parseScanFile(await files.readBytes(fileKey)));
    return runTask(buildScanModel(cloud));
  }
  return useQuery({
    queryKey: ['sectionScanModels', scanId],
    queryFn: scanId ? () => loadModel(getScanFileKey(scanId)) : skipToken,
    staleTime: Infinity,
  });
}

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
    queryFn: model && heightM !== null ? () => extractSection(model, heightM) : skipToken,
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
