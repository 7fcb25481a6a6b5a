import type { Size } from '@/components/ui/MeasuredView';

/** The edges of the plotted rectangle, in SVG points. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const Y_AXIS_WIDTH = 34;
const X_AXIS_HEIGHT = 22;
const EDGE_MARGIN = 11;

/** Returns the part of a chart that is left once both axes have their space. */
export function getPlotArea({ width, height }: Size): PlotArea {
  return {
    left: Y_AXIS_WIDTH,
    right: width - EDGE_MARGIN,
    top: EDGE_MARGIN,
    bottom: height - X_AXIS_HEIGHT,
  };
}
