'worklet';

export type Vector3 = readonly [x: number, y: number, z: number];

export function getDotProduct3D(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct3D(first: Vector3, second: Vector3): Vector3 {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `origin + direction × factor`. */
export function offsetVector(origin: Vector3, direction: Vector3, factor: number): Vector3 {
  return [
    origin[0] + direction[0] * factor,
    origin[1] + direction[1] * factor,
    origin[2] + direction[2] * factor,
  ];
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / Math.sqrt(getDotProduct3D(vector, vector)));
}

/** Rotates counterclockwise, as seen from the positive end of the axis with index `axisIndex`. */
export function rotateVector(vector: Vector3, axisIndex: 0 | 1 | 2, angleRadians: number): Vector3 {
  const first = (axisIndex + 1) % 3;
  const second = (axisIndex + 2) % 3;
  const rotated: [number, number, number] = [vector[0], vector[1], vector[2]];
  rotated[first] = vector[first] * Math.cos(angleRadians) - vector[second] * Math.sin(angleRadians);
  rotated[second] =
    vector[first] * Math.sin(angleRadians) + vector[second] * Math.cos(angleRadians);
  return rotated;
}
