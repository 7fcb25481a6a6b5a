import { useState, type ReactElement } from 'react';

import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import type { Assessment, CrossSection } from '@/domain/records';
import { convertDragToHeightM } from '@/domain/viewer/planePicking';
import type { ViewerScene } from '@/domain/viewer/prepareScene';
import {
  createSectionPlane,
  getPlanePosition,
  listDrawableSections,
  type SectionPlane,
} from '@/domain/viewer/sectionPlanes';
import { getFirstPreviewHeight, PREVIEW_SECTION_ID } from '@/domain/viewer/slicePreview';
import { getOrbitShowingHeight, getViewOrbit, type ViewName } from '@/domain/viewer/views';
import { useOrbitCamera } from '@/hooks/useOrbitCamera';
import type { LoadedScan } from '@/hooks/useScanScene';
import { useSlicePreview } from '@/hooks/useSlicePreview';

import type { DragTarget } from './OrbitGestureArea';
import { PreviewControls } from './PreviewControls';
import { SelectedSection } from './SelectedSection';
import { StemPicker } from './StemPicker';
import { TreeScene } from './TreeScene';
import { useViewport } from './useViewport';
import { ViewerFrame } from './ViewerFrame';
import { ToolButton, ToolHint, ViewerPanel } from './ViewerPanel';

export interface ViewerSubject {
  treeTag: string;
  assessment: Assessment;
  /** The section selected at first. Defaults to the governing one. */
  sectionId?: string;
}

interface TreeViewerProps extends ViewerSubject {
  sourceLabel: string;
  scene: ViewerScene;
  /** Without a scan there is nothing to slice. */
  scan?: LoadedScan;
}

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'wholeTree', label: 'Whole tree' },
  { value: 'trunk', label: 'Trunk' },
  { value: 'fromAbove', label: 'From above' },
];

export function TreeViewer({
  treeTag,
  assessment,
  sectionId,
  sourceLabel,
  scene,
  scan,
}: TreeViewerProps): ReactElement {
  const { viewport, handlePanelLayout } = useViewport();
  const createPlane = (section: CrossSection): SectionPlane =>
    createSectionPlane(section, scene.stemAxis, scan?.record.id);
  const sectionPlanes = listDrawableSections(assessment.crossSections).map(createPlane);
  const [viewName, setViewName] = useState<ViewName>(
    sectionPlanes.length > 0 ? 'trunk' : 'wholeTree',
  );
  const [selectedId, setSelectedId] = useState(sectionId ?? assessment.governingSectionId);
  const [isColoredByHeight, setIsColoredByHeight] = useState(false);
  const camera = useOrbitCamera(() => getViewOrbit(viewName, scene, sectionPlanes, viewport));
  const preview = useSlicePreview(scan, assessment.id);
  const previewPlane = preview.section && createPlane(preview.section);
  const selectedPlane =
    sectionPlanes.find(({ section }) => section.id === selectedId) ?? sectionPlanes.at(-1);

  function showView(nextViewName: ViewName): void {
    setViewName(nextViewName);
    camera.animateTo(getViewOrbit(nextViewName, scene, sectionPlanes, viewport));
  }

  function selectSection(id: string): void {
    if (id === PREVIEW_SECTION_ID) return;
    setSelectedId(id);
    preview.close();
  }

  function openPreview(): void {
    movePreviewIntoView(getFirstPreviewHeight(assessment.crossSections));
    if (viewName !== 'trunk') showView('trunk');
  }

  function movePreviewIntoView(heightM: number): void {
    const orbit = camera.orbitStore.getState();
    const nextOrbit = getOrbitShowingHeight(preview.moveTo(heightM), orbit, scene, viewport);
    if (nextOrbit !== orbit) camera.animateTo(nextOrbit);
  }

  function selectStem(stemIndex: number): void {
    const section = preview.selectStem(stemIndex);
    if (!section) return;
    const target = getPlanePosition(createPlane(section));
    camera.animateTo({ ...camera.orbitStore.getState(), target });
  }

  function getDragTarget({ heightM }: CrossSection): DragTarget | undefined {
    if (!scan) return undefined;
    const getHeightM = (translationY: number): number =>
      heightM + convertDragToHeightM(translationY, camera.orbitStore.getState(), viewport);
    return {
      onMove: (translationY) => preview.moveTo(getHeightM(translationY)),
      onRelease: (translationY) => movePreviewIntoView(getHeightM(translationY)),
    };
  }

  const stemCount = preview.section?.extraction?.stemCount ?? 0;
  const previewTools =
    stemCount > 1 ? (
      <StemPicker stemCount={stemCount} stemIndex={preview.stemIndex} onSelect={selectStem} />
    ) : (
      <ToolHint text="Drag the white plane along the trunk" />
    );
  const scanTools = (
    <>
      <ToolButton icon="layers-plus" label="Slice the trunk" onPress={openPreview} />
      {scene.cloud.colors && (
        <ToolButton
          icon="palette-outline"
          label={isColoredByHeight ? 'Colour from scan' : 'Colour by height'}
          onPress={() => setIsColoredByHeight(!isColoredByHeight)}
        />
      )}
    </>
  );

  return (
    <ViewerFrame
      subtitle={`${treeTag} · ${sourceLabel}`}
      action={{ icon: 'crop-free', label: 'Reset the view', onPress: () => showView(viewName) }}
      scene={
        <TreeScene
          scene={scene}
          planes={previewPlane ? [...sectionPlanes, previewPlane] : sectionPlanes}
          selectedId={(previewPlane ?? selectedPlane)?.section.id}
          isColoredByHeight={isColoredByHeight}
          camera={camera}
          viewport={viewport}
          onSelect={({ id }) => selectSection(id)}
          getDragTarget={getDragTarget}
        />
      }
    >
      {preview.section ? (
        <ViewerPanel tools={previewTools} onLayout={handlePanelLayout}>
          <PreviewControls
            assessment={assessment}
            preview={preview}
            section={preview.section}
            onMove={movePreviewIntoView}
            onAdded={selectSection}
          />
        </ViewerPanel>
      ) : (
        <ViewerPanel
          tools={scan ? scanTools : <ToolHint text="Limbs and leaves are illustrative" />}
          onLayout={handlePanelLayout}
        >
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={viewName}
            onChange={showView}
            isOnDark
          />
          <SelectedSection section={selectedPlane?.section} assessment={assessment} />
        </ViewerPanel>
      )}
    </ViewerFrame>
  );
}
