import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { cutSection } from '@/domain/pointCloud/extractSection';
import type { ExtractedSection } from '@/domain/pointCloud/types';
import type { CrossSection } from '@/domain/records';
import { runTask } from '@/domain/task';
import { createPreviewSection, snapPreviewHeight } from '@/domain/viewer/slicePreview';

import type { LoadedScan } from './useScanScene';
import { useUnits } from './useUnits';

export interface SlicePreview {
  /** Null while no preview is open. */
  section: CrossSection | null;
  /** The latest height. `section` lags behind it while that height is being extracted. */
  heightM: number | null;
  stemIndex: number;
  /** Opens or moves the preview, and returns the height that it snapped to. */
  moveTo(heightM: number): number;
  /** Returns the section of that stem. */
  selectStem(stemIndex: number): CrossSection | null;
  close(): void;
}

/** Cuts `scan` at a movable height, without changing any assessment. */
export function useSlicePreview(scan: LoadedScan | undefined, assessmentId: string): SlicePreview {
  const { system } = useUnits();
  const [heightM, setHeightM] = useState<number | null>(null);
  const [stemIndex, setStemIndex] = useState(0);
  const extracted = useLatestSection(scan, heightM);
  const createSection = (index: number): CrossSection | null =>
    scan && extracted ? createPreviewSection(extracted, index, scan.record, assessmentId) : null;
  return {
    section: createSection(stemIndex),
    heightM,
    stemIndex,
    moveTo(requestedHeightM) {
      const snappedHeightM = snapPreviewHeight(
        requestedHeightM,
        scan?.model.stemAxis ?? [],
        system,
      );
      setHeightM(snappedHeightM);
      setStemIndex(0);
      return snappedHeightM;
    },
    selectStem(index) {
      setStemIndex(index);
      return createSection(index);
    },
    close: () => setHeightM(null),
  };
}

/** Extraction is slower than a drag, so heights that the finger has already left are skipped. */
function useLatestSection(
  scan: LoadedScan | undefined,
  heightM: number | null,
): ExtractedSection | null {
  const [cutHeightM, setCutHeightM] = useState(heightM);
  const { data, isFetching } = useQuery({
    queryKey: ['slicePreviews', scan?.record.id, cutHeightM],
    queryFn: ({ signal }): Promise<ExtractedSection> | null =>
      scan && cutHeightM !== null ? runTask(cutSection(scan.model, cutHeightM), { signal }) : null,
    initialData: cutHeightM === null ? null : undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!isFetching && cutHeightM !== heightM) setCutHeightM(heightM);
  return heightM === null ? null : (data ?? null);
}
