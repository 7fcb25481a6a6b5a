import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SectionCanvas } from '@/components/crossSection/layers/SectionCanvas';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii } from '@/constants/theme';
import { useUnits } from '@/hooks/useUnits';

import { HandleLayer } from './HandleLayer';
import { HandleTarget } from './HandleTarget';
import type { PolygonEditorState } from './usePolygonEditor';

const ZOOM_STEP = 2;
const SKETCH_BADGE: BadgeProps = {
  label: 'Tap or trace round the edge',
  tone: 'primary',
  icon: 'gesture-tap',
};

interface EditorCanvasProps {
  editor: PolygonEditorState;
  summary: string;
  badge?: BadgeProps;
  /** SVG layers under the handles. */
  children: ReactNode;
}

export function EditorCanvas({
  editor,
  summary,
  badge,
  children,
}: EditorCanvasProps): ReactElement {
  const units = useUnits();
  const { view, editable, displayed, selectedIndex, isSketching } = editor;
  const { viewport, isFitted } = view;
  const size = { width: viewport.width, height: viewport.height };
  const displayedBadge = isSketching ? SKETCH_BADGE : badge;
  const selectedVertex = selectedIndex === null ? undefined : editable.polygon[selectedIndex];

  return (
    <View>
      <GestureDetector
        gesture={Gesture.Race(view.gesture, editor.sketchGesture)}
        touchAction={isFitted && !isSketching ? 'pan-y' : 'none'}
      >
        <View collapsable={false} style={[styles.canvas, size]}>
          <View accessible role="img" aria-label={summary}>
            <SectionCanvas
              viewport={viewport}
              overlay={
                <HandleLayer
                  {...displayed}
                  highlightedIndex={editor.highlightedIndex}
                  viewport={viewport}
                />
              }
            >
              {children}
            </SectionCanvas>
          </View>
          {!isSketching &&
            editable.handleIndices.map((vertexIndex) => (
              <HandleTarget
                key={vertexIndex}
                editable={editable}
                vertexIndex={vertexIndex}
                isSelected={vertexIndex === selectedIndex}
                viewport={view.settledViewport}
                units={units}
                onSelect={editor.selectVertex}
                onPreview={editor.previewEdit}
                onChange={editor.commitEdit}
              />
            ))}
        </View>
      </GestureDetector>
      <View style={styles.badge}>
        {isFitted && displayedBadge && <Badge {...displayedBadge} />}
      </View>
      <View style={styles.zoomButtons}>
        {!isFitted && (
          <IconButton
            icon="fit-to-screen-outline"
            label="Fit to screen"
            variant="plain"
            onPress={view.fitDrawing}
          />
        )}
        {(!isFitted || isSketching) && (
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            variant="plain"
            onPress={() => view.zoomBy(1 / ZOOM_STEP)}
          />
        )}
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          variant="plain"
          onPress={() => view.zoomBy(ZOOM_STEP, selectedVertex)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  badge: { position: 'absolute', top: 10, right: 10, pointerEvents: 'none' },
  zoomButtons: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
  },
});
