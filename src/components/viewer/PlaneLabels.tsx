import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';

import { sizes } from '@/constants/theme';
import type { CrossSection } from '@/domain/records';
import { layOutLabels } from '@/domain/viewer/labelLayout';
import { projectPlanes } from '@/domain/viewer/planePicking';
import { createProjection, type Viewport } from '@/domain/viewer/projection';
import type { SectionPlane } from '@/domain/viewer/sectionPlanes';
import { LABEL_COLUMN_WIDTH_PX } from '@/domain/viewer/views';
import type { OrbitCamera } from '@/services/viewer/orbitCamera';

import type { DragTarget } from './OrbitGestureArea';
import { PlaneLabel } from './PlaneLabel';
import { getSectionColor } from './sectionColor';

interface PlaneLabelsProps {
  planes: SectionPlane[];
  selectedId: string | undefined;
  camera: OrbitCamera;
  viewport: Viewport;
  onSelect: (section: CrossSection) => void;
  getDragTarget: (section: CrossSection) => DragTarget | undefined;
}

/** A column of labels that follow their planes. Only this part re-renders as the camera moves. */
export function PlaneLabels({
  planes,
  selectedId,
  camera,
  viewport,
  onSelect,
  getDragTarget,
}: PlaneLabelsProps): ReactElement {
  const orbit = useStore(camera.orbitStore);
  const projectedPlanes = projectPlanes(planes, createProjection(orbit, viewport));
  const labels = layOutLabels(projectedPlanes, viewport, sizes.touchTarget);
  const columnLeft = viewport.width - LABEL_COLUMN_WIDTH_PX;
  return (
    <>
      <View aria-hidden style={styles.leaderLines}>
        <Svg width={viewport.width} height={viewport.height}>
          {labels.map(({ plane: { section }, anchor, centerY }) => (
            <Line
              key={section.id}
              x1={Math.min(anchor[0], columnLeft)}
              y1={anchor[1]}
              x2={columnLeft}
              y2={centerY}
              stroke={getSectionColor(section)}
              strokeOpacity={0.55}
            />
          ))}
        </Svg>
      </View>
      {labels.map(({ plane: { section }, centerY }) => (
        <PlaneLabel
          key={section.id}
          section={section}
          centerY={centerY}
          isSelected={section.id === selectedId}
          dragTarget={getDragTarget(section)}
          onPress={() => onSelect(section)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  leaderLines: { position: 'absolute', pointerEvents: 'none' },
});
