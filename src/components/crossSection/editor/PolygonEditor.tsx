import type { ReactElement, ReactNode } from 'react';

import type { BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { Size } from '@/components/ui/MeasuredView';
import type { Viewport } from '@/domain/crossSection/viewport';
import type { SectionHistory } from '@/hooks/useSectionHistory';

import { EditorCanvas } from './EditorCanvas';
import { type EditorTool, EditorToolbar } from './EditorToolbar';
import { type EditedPolygon, usePolygonEditor } from './usePolygonEditor';

interface PolygonEditorProps extends EditedPolygon {
  /** What a screen reader says for the drawing. */
  summary: string;
  canvasSize: Size;
  history: SectionHistory;
  /** The last tool of the toolbar. */
  extraTool: EditorTool;
  badge?: BadgeProps;
  /** Returns the SVG layers, among them the edited polygon itself. */
  renderLayers: (viewport: Viewport) => ReactNode;
}

/** The editor of outlines and decay areas. */
export function PolygonEditor(props: PolygonEditorProps): ReactElement {
  const { canvasSize, summary, history, extraTool, badge, preview, onPreview, renderLayers } =
    props;
  const editor = usePolygonEditor(props, canvasSize);
  const undoSketchVertex = preview?.length ? () => onPreview(preview.slice(0, -1)) : history.undo;
  const vertexTools: EditorTool[] = editor.isSketching
    ? [
        {
          label: 'Finish',
          accessibilityLabel: 'Finish drawing',
          icon: 'check',
          onPress: editor.finishSketch,
        },
      ]
    : [
        {
          label: 'Add',
          accessibilityLabel: 'Add point',
          icon: 'vector-point-plus',
          onPress: editor.addVertex,
        },
        {
          label: 'Remove',
          accessibilityLabel: 'Remove point',
          icon: 'vector-point-minus',
          onPress: editor.removeVertex,
        },
      ];

  return (
    <Card variant="flush">
      <EditorCanvas editor={editor} summary={summary} badge={badge}>
        {renderLayers(editor.view.viewport)}
      </EditorCanvas>
      <EditorToolbar
        tools={[
          {
            label: 'Undo',
            icon: 'undo',
            onPress: editor.isSketching ? undoSketchVertex : history.undo,
          },
          { label: 'Redo', icon: 'redo', onPress: history.redo },
          ...vertexTools,
          extraTool,
        ]}
      />
    </Card>
  );
}
