import { Skia } from '@shopify/react-native-skia';

import { applyMotionSample, createTracking, getPose, moveUser } from '@/core/camera/tracking';
import { createLayer, createSheet } from '@/core/document/createSheet';
import { getGroundPlan } from '@/core/walk/groundPlan';
import { MAX_WALL_COUNT } from '@/core/walk/walls';
import { createSample } from '@/testing/motionFixtures';
import { createTestInkResources, renderPixels } from '@/testing/skia';

import { createWalkScene } from './createWalkScene';
import { drawWalkScene } from './drawWalkScene';

const LENS = { width: 400, height: 400, focalLengthPx: 300 };
const CAMERA_COLOR = [0, 0, 255, 255];
const resources = createTestInkResources();

/** A red line that is 20 cm wide at 1:100, where a sheet pixel is 1 cm. */
function createLine(x1, y1, x2, y2) {
  const points = Float32Array.of(x1, y1, 0.5, 0, x2, y2, 0.5, 100);
  const style = { pen: 'technical', widthMm: 2, color: '#ff0000', opacity: 1, blend: 'normal' };
  return { kind: 'stroke', id: `${x1},${y1},${x2},${y2}`, order: y1, points, ...style };
}

function createScene(lines, hiddenLines = []) {
  const layers = [
    { ...createLayer('Plan'), elements: [lines] },
    { ...createLayer('Hidden'), visible: false, elements: hiddenLines.map((line) => [line]) },
  ];
  const sheet = createSheet({ name: 'Plan', scaleRatio: 100, units: 'mm', layers });
  return createWalkScene(sheet, getGroundPlan(sheet), { resources, underlaySource: null });
}

/** Renders a 2 m line that lies across the view, `distanceMeters` ahead of a level camera. */
async function renderLine(distanceMeters, wallHeightMeters) {
  const scene = await createScene([createLine(0, 0, 200, 0)]);
  const start = applyMotionSample(createTracking(false), createSample());
  const pose = getPose(moveUser(start, 0, scene.walls[0][0].y - distanceMeters));
  return renderPixels(LENS.width, LENS.height, (canvas) => {
    canvas.clear(Skia.Color('blue'));
    drawWalkScene(canvas, pose, LENS, scene, wallHeightMeters);
  });
}

it('lays a 2 m line on the ground 4 m ahead, 150 px long and 120 px below the horizon', async () => {
  const { getPixel } = await renderLine(4, 0);
  const isInk = ([x, y]) => getPixel(x, y)[0] > 150 && getPixel(x, y)[1] < 80;
  const points = [
    [127, 320],
    [273, 320],
    [112, 320],
    [288, 320],
    [200, 312],
  ];
  expect(points.map(isInk)).toEqual([true, true, false, false, false]);
});

it('raises a wall to its height', async () => {
  const { getPixel } = await renderLine(4, 2.6);
  expect(getPixel(200, 128)).not.toEqual(CAMERA_COLOR);
  expect(getPixel(200, 122)).toEqual(CAMERA_COLOR);
});

it('draws nothing of a plan that is behind the user', async () => {
  const { bytes } = await renderLine(-4, 2.6);
  expect(bytes.every((value, index) => value === CAMERA_COLOR[index % 4])).toBe(true);
});

it('raises no wall from a hidden layer', async () => {
  const { walls } = await createScene([createLine(0, 0, 200, 0)], [createLine(0, 0, 0, 300)]);
  expect(walls).toHaveLength(1);
});

it('keeps only the longest walls of a dense sheet', async () => {
  const lines = Array.from({ length: 1000 }, (_, index) =>
    createLine(0, index, 100 + index, index),
  );
  const { walls } = await createScene(lines);
  const shortestMeters = Math.min(...walls.map(([start, end]) => end.x - start.x));
  expect([walls.length, shortestMeters]).toEqual([MAX_WALL_COUNT, expect.closeTo(8)]);
});
