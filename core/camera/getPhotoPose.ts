import type { CameraPose } from './projection';
import { scaleVector } from './vectors';

/** The sine of 30°. A device that is held flatter than this does not count as upside down. */
const MIN_UPSIDE_DOWN_SLOPE = 0.5;

/**
 * A camera turns its photo upright by gravity, whereas `pose` follows the interface, whose rotation
 * may be locked. `isSideways` says that the photo is a quarter turn from the interface.
 */
export function getPhotoPose(pose: CameraPose, isSideways: boolean): CameraPose {
  const { right, down } = pose;
  const left = scaleVector(right, -1);
  const up = scaleVector(down, -1);
  if (!isSideways) {
    return down[2] > MIN_UPSIDE_DOWN_SLOPE ? { ...pose, right: left, down: up } : pose;
  }
  const isRightEdgeLower = right[2] < 0;
  return isRightEdgeLower
    ? { ...pose, right: up, down: right }
    : { ...pose, right: down, down: left };
}
