import type { ReactElement } from 'react';

import type { Point } from '@/domain/geometry/types';
import { formatCount } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import { findPlaneAt } from '@/domain/viewer/planePicking';
import type { ViewerScene } from '@/domain/viewer/prepareScene';
import { createProjection, type Viewport } from '@/domain/viewer/projection';
import type { SectionPlane } from '@/domain/viewer/sectionPlanes';
import { useUnits } from '@/hooks/useUnits';
import type { OrbitCamera } from '@/services/viewer/orbitCamera';

import { OrbitGestureArea, type DragTarget } from './OrbitGestureArea';
import { PlaneLabels } from './PlaneLabels';
import { PointCloudLayer } from './PointCloudLayer';
import { SceneCanvas } from './SceneCanvas';
import { SectionPlaneLayer } from './SectionPlaneLayer';

interface TreeSceneProps {
  scene: ViewerScene;
  planes: SectionPlane[];
  selectedId: string | undefined;
  isColoredByHeight: boolean;
  camera: OrbitCamera;
  viewport: Viewport;
  onSelect: (section: CrossSection) => void;
  getDragTarget: (section: CrossSection) => DragTarget | undefined;
}

/** The tree, its section planes and their labels. A tap selects a plane; the selected one drags. */
export function TreeScene({
  scene,
  isColoredByHeight,
  ...planeProps
}: TreeSceneProps): ReactElement {
  const { planes, selectedId, camera, viewport, onSelect, getDragTarget } = planeProps;
  const units = useUnits();
  const topHeightM = scene.bounds.max[2];
  const heightText = units.formatQuantity('length', topHeightM);

  function findSectionAt(point: Point, candidates: SectionPlane[]): CrossSection | undefined {
    const project = createProjection(camera.orbitStore.getState(), viewport);
    return findPlaneAt(candidates, point, project)?.section;
  }

  function selectSectionAt(point: Point): void {
    const section = findSectionAt(point, planes);
    if (section) onSelect(section);
  }

  function findDragTarget(point: Point): DragTarget | undefined {
    const selectedPlanes = planes.filter((plane) => plane.section.id === selectedId);
    const section = findSectionAt(point, selectedPlanes);
    return section && getDragTarget(section);
  }

  return (
    <>
      <SceneCanvas camera={camera} viewport={viewport}>
        <PointCloudLayer
          cloud={scene.cloud}
          normals={scene.normals}
          isColoredByHeight={isColoredByHeight}
          topHeightM={topHeightM}
        />
        {planes.map((plane) => (
          <SectionPlaneLayer
            key={plane.section.id}
            plane={plane}
            isSelected={plane.section.id === selectedId}
          />
        ))}
      </SceneCanvas>
      <OrbitGestureArea
        summary={`3D model, ${heightText} tall, with ${formatCount(planes.length, 'section plane')}`}
        camera={camera}
        viewport={viewport}
        onTap={selectSectionAt}
        findDragTarget={findDragTarget}
      />
      <PlaneLabels {...planeProps} />
    </>
  );
}
