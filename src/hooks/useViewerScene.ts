import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ScanModel } from '@/domain/pointCloud/types';
import { runTask } from '@/domain/task';
import { buildMeasuredModel } from '@/domain/viewer/buildMeasuredModel';
import type { MeasuredShape } from '@/domain/viewer/measuredShape';
import { prepareScene, type ViewerScene } from '@/domain/viewer/prepareScene';

/** A scene is cancelled, or its arrays are released, as soon as the viewer closes. */
const SCENE_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: 0,
  structuralSharing: false,
  throwOnError: true,
};

/** Stays pending until `model` has loaded. */
export function useScanScene(
  scanId: string,
  model: ScanModel | undefined,
): UseQueryResult<ViewerScene> {
  return useQuery({
    ...SCENE_QUERY_OPTIONS,
    queryKey: ['viewerScenes', scanId],
    queryFn: model ? ({ signal }) => runTask(prepareScene(model), { signal }) : skipToken,
  });
}

export function useMeasuredScene(shape: MeasuredShape): UseQueryResult<ViewerScene> {
  return useQuery({
    ...SCENE_QUERY_OPTIONS,
    queryKey: ['viewerScenes', shape],
    queryFn: async ({ signal }) => {
      const model = await runTask(buildMeasuredModel(shape), { signal });
      return runTask(prepareScene(model), { signal });
    },
  });
}
