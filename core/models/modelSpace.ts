import { getDotProduct3D, scaleVector, type Vector3 } from '@/core/camera/vectors';
import type { ModelUnits, ModelView, UpAxis } from '@/types/models';

import { getOrbitAxes } from './orbitPose';

/** The section keeps the points whose dot product with `normal` is at most `offset`. */
export interface SectionPlane {
  readonly normal: Vector3;
  readonly offset: number;
}

/** Returns width, depth and height. `fileSize` is the bounding box in the file's axes and units. */
function getUprightSize(fileSize: Vector3, upAxis: UpAxis): Vector3 {
  const [x, y, z] = fileSize;
  return upAxis === 'z' ? fileSize : [x, z, y];
}

export function getSizeMeters(fileSize: Vector3, { metersPerUnit, upAxis }: ModelUnits): Vector3 {
  return scaleVector(getUprightSize(fileSize, upAxis), metersPerUnit);
}

export function getModelSpaceSize(fileSize: Vector3, upAxis: UpAxis): Vector3 {
  return scaleVector(getUprightSize(fileSize, upAxis), 1 / Math.hypot(...fileSize));
}

/** The length along `direction` of a box of `size`. */
export function getExtent(size: Vector3, [x, y, z]: Vector3): number {
  return getDotProduct3D(size, [Math.abs(x), Math.abs(y), Math.abs(z)]);
}

/** An elevation is cut by a plane that faces the viewer, and any other view by a level one. */
export function getSectionNormal({ cameraPose }: ModelView): Vector3 {
  if (cameraPose.projection !== 'elevation') return [0, 0, 1];
  return scaleVector(getOrbitAxes(cameraPose).forward, -1);
}

export function getSectionPlane(view: ModelView, fileSize: Vector3): SectionPlane | null {
  if (view.sectionFraction === 1) return null;
  const normal = getSectionNormal(view);
  const extent = getExtent(getModelSpaceSize(fileSize, view.upAxis), normal);
  return { normal, offset: (view.sectionFraction - 0.5) * extent };
}
