/** In points. Scroll views and the back swipe need about 10, so a drag in an editor wins. */
export const DRAG_ACTIVATION_DISTANCE = 3;

/** The distance on screen between the handles of a dense polygon, in points. */
export const HANDLE_SPACING = 36;

/** The least distance on screen between two drawn vertices, in points. */
export const SKETCH_SPACING = 24;
