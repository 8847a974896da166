/** A sheet pixel is 0.1 mm of paper, independent of screen and zoom. */
export const PX_PER_MM = 10;

/** Freehand coordinates are multiples of 1/16 sheet pixel. */
export const POINT_STEPS_PER_PX = 16;

/** Pressure is a multiple of 1/64. */
export const PRESSURE_STEPS = 64;

/** Values per stroke point: x, y, pressure and milliseconds since the first point. */
export const POINT_STRIDE = 4;

/** A longer gesture continues as a new stroke, which keeps one stroke within one stored chunk. */
export const MAX_STROKE_POINT_COUNT = 4000;

export const MAX_UNDO_STEP_COUNT = 200;
