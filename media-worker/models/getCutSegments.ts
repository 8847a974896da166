import { Mesh, Vector3, type Object3D, type Plane } from 'three';

import { getCornerCount } from './collectSurfaces';

function addCutSegments({ geometry, matrixWorld }: Mesh, plane: Plane, segments: number[]): void {
  const { index, attributes } = geometry;
  const corners = [new Vector3(), new Vector3(), new Vector3()];
  const distances = [0, 0, 0];
  const crossing = new Vector3();
  const cornerCount = getCornerCount(geometry);
  for (let first = 0; first + 2 < cornerCount; first += 3) {
    for (let corner = 0; corner < 3; corner++) {
      const vertexIndex = index ? index.getX(first + corner) : first + corner;
      corners[corner].fromBufferAttribute(attributes.position, vertexIndex);
      distances[corner] = plane.distanceToPoint(corners[corner].applyMatrix4(matrixWorld));
    }
    // Either none or two of a triangle's sides cross the plane.
    for (let start = 0; start < 3; start++) {
      const end = (start + 1) % 3;
      if (distances[start] < 0 === distances[end] < 0) continue;
      const fraction = distances[start] / (distances[start] - distances[end]);
      segments.push(...crossing.lerpVectors(corners[start], corners[end], fraction));
    }
  }
}

/** Returns x, y and z of both ends of each segment in which `plane` cuts the meshes of `root`. */
export function getCutSegments(root: Object3D, plane: Plane): number[] {
  const segments: number[] = [];
  root.traverse((object) => object instanceof Mesh && addCutSegments(object, plane, segments));
  return segments;
}
