import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import type { MeasuredShape } from '@/domain/viewer/measuredShape';
import { useMeasuredScene } from '@/hooks/useMeasuredScene';

import { TreeViewer, type ViewerSubject } from './TreeViewer';
import { ViewerFrame } from './ViewerFrame';

/** Shows a model built from the assessment's sections and crown. */
export function MeasuredViewer({
  shape,
  ...subject
}: ViewerSubject & { shape: MeasuredShape }): ReactElement {
  const scene = useMeasuredScene(shape);
  if (scene) return <TreeViewer {...subject} sourceLabel="From measurements" scene={scene} />;
  return (
    <ViewerFrame subtitle={subject.treeTag}>
      <LoadingState message="Building the model…" isOnDark />
    </ViewerFrame>
  );
}
