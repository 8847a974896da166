import { projectPolygon, type CameraPose, type Lens } from '@/core/camera/projection';
import { offsetVector, type Vector3 } from '@/core/camera/vectors';
import { createRandom } from '@/utils/createRandom';

export const SKY_COLOR = '#b9d3ea';
const WALL_COLORS = ['#d9cbb4', '#b5735a', '#e6e2d8', '#9aa5ab', '#c9a878'];
const SIDE_WALL_COLORS = ['#b3a690', '#8f5a46', '#bdb9af', '#7a8489', '#a3875f'];
const STORY_METERS = 3;
const BLOCK_METERS = 22;

interface Face {
  readonly corners: readonly Vector3[];
  readonly color: string;
}

function createFace(
  origin: Vector3,
  along: Vector3,
  width: number,
  height: number,
  color: string,
): Face {
  const end = offsetVector(origin, along, width);
  const raise = (point: Vector3): Vector3 => offsetVector(point, [0, 0, 1], height);
  return { corners: [origin, end, raise(end), raise(origin)], color };
}

function createFacade(
  origin: Vector3,
  along: Vector3,
  bayCount: number,
  storyCount: number,
  color: string,
): Face[] {
  const faces = [createFace(origin, along, bayCount * 3, storyCount * STORY_METERS, color)];
  for (let bay = 0; bay < bayCount; bay++) {
    for (let story = 0; story < storyCount; story++) {
      const [x, y] = offsetVector(origin, along, bay * 3 + 0.6);
      faces.push(createFace([x, y, story * STORY_METERS + 0.9], along, 1.8, 1.5, '#3d4f60'));
    }
  }
  return faces;
}

/** City blocks along the world's axes, around a square at the origin, in painting order from there. */
export function createStreetScene(seed: number): Face[] {
  const getRandom = createRandom(seed);
  const pickCount = (min: number, range: number): number => min + Math.floor(getRandom() * range);
  const ground: Vector3[] = [
    [-900, -900, 0],
    [900, -900, 0],
    [900, 900, 0],
    [-900, 900, 0],
  ];
  const faces: Face[] = [{ corners: ground, color: '#8b9183' }];
  for (const [column, row] of [
    [1, 1],
    [1, 0],
    [0, 1],
    [0, 0],
  ]) {
    for (const [signX, signY] of [
      [1, 1],
      [-1, 1],
      [1, -1],
      [-1, -1],
    ]) {
      const x = signX * (8 + column * BLOCK_METERS);
      const y = signY * (12 + row * BLOCK_METERS);
      const storyCount = pickCount(3, 4);
      const colorIndex = pickCount(0, WALL_COLORS.length);
      faces.push(
        ...createFacade(
          [x, y, 0],
          [signX, 0, 0],
          pickCount(4, 3),
          storyCount,
          WALL_COLORS[colorIndex],
        ),
        ...createFacade(
          [x, y, 0],
          [0, signY, 0],
          pickCount(4, 3),
          storyCount,
          SIDE_WALL_COLORS[colorIndex],
        ),
      );
    }
  }
  return faces;
}

/** Returns each visible face as SVG path data, which both Skia and a browser's canvas can fill. */
export function projectStreetScene(
  faces: readonly Face[],
  pose: CameraPose,
  lens: Lens,
): { pathData: string; color: string }[] {
  return faces.flatMap(({ corners, color }) => {
    const coordinates = projectPolygon(pose, lens, corners);
    if (coordinates.length === 0) return [];
    return { pathData: `M${coordinates.map((value) => value.toFixed(2)).join(' ')}Z`, color };
  });
}
