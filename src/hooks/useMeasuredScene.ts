import { runTask } from '@/domain/task';
import { buildMeasuredModel } from '@/domain/viewer/buildMeasuredModel';
import type { MeasuredShape } from '@/domain/viewer/measuredShape';
import { prepareScene, type ViewerScene } from '@/domain/viewer/prepareScene';

import { useTaskQuery } from './useTaskQuery';

/** Returns undefined while the scene is being built. A failure goes to the error boundary. */
export function useMeasuredScene(shape: MeasuredShape): ViewerScene | undefined {
  const { data, error } = useTaskQuery({
    queryKey: ['viewerScenes', shape],
    run: async ({ signal }) => {
      const model = await runTask(buildMeasuredModel(shape), { signal });
      return runTask(prepareScene(model), { signal });
    },
  });
  if (error) throw error;
  return data;
}
