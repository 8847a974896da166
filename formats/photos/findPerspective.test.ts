import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { getWorldAxes } from '@/core/camera/guidePoints';
import { getCameraAxes } from '@/core/camera/motionSample';
import { createLens } from '@/core/camera/projection';
import { getDotProduct3D, normalizeVector } from '@/core/camera/vectors';
import { createStreetScene, projectStreetScene, SKY_COLOR } from '@/dev/fakes/streetScene';
import { createPhotoFixture, fillPath } from '@/testing/photoFixtures';
import { createRandom } from '@/utils/createRandom';
import { CancelledError } from '@/utils/runInSlices';

import { findPerspective } from './findPerspective';

const SIZE = { width: 1024, height: 768 };
const RADIANS_PER_DEGREE = Math.PI / 180;

function createAxes(headingDegrees, pitchDegrees, rollDegrees) {
  const [alpha, beta] = [headingDegrees, 90 + pitchDegrees].map((a) => a * RADIANS_PER_DEGREE);
  return getCameraAxes({ attitude: { alpha, beta, gamma: 0 }, screenAngleDegrees: rollDegrees });
}

function drawNoise(canvas, getRandom, alpha) {
  const bytes = new Uint8Array(SIZE.width * SIZE.height * 4).fill(alpha);
  for (let offset = 0; offset < bytes.length; offset += 4) {
    bytes[offset] = bytes[offset + 1] = bytes[offset + 2] = getRandom() * 256;
  }
  const info = { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(bytes), SIZE.width * 4);
  canvas.drawImage(image, 0, 0);
  image.dispose();
}

/** Thin triangles in random directions, like branches. */
function drawClutter(canvas, getRandom, count) {
  for (let index = 0; index < count; index++) {
    const [x, y, angle] = [SIZE.width, SIZE.height, 2 * Math.PI].map((max) => getRandom() * max);
    const [dx, dy] = [Math.cos(angle), Math.sin(angle)];
    fillPath(canvas, `M${x} ${y}l${dx * 90} ${dy * 90}l${-dy * 9} ${dx * 9}Z`, '#2f3d24');
  }
}

function createStreetPhoto(seed, axes, lens) {
  return createPhotoFixture(SIZE, (canvas) => {
    canvas.clear(Skia.Color(SKY_COLOR));
    const pose = { ...axes, position: [0, 0, 1.6] };
    for (const { pathData, color } of projectStreetScene(createStreetScene(seed), pose, lens)) {
      fillPath(canvas, pathData, color);
    }
    drawClutter(canvas, createRandom(seed), 30);
    drawNoise(canvas, createRandom(seed), 20);
  });
}

function getErrorDegrees(lens, { x, y }, expectedAxis) {
  const ray = normalizeVector([x - lens.width / 2, y - lens.height / 2, lens.focalLengthPx]);
  return Math.acos(Math.min(1, Math.abs(getDotProduct3D(ray, expectedAxis)))) / RADIANS_PER_DEGREE;
}

it.each(Array.from({ length: 20 }, (_, index) => index + 1))(
  'finds all axes of synthetic scene %i within 3°, without knowing the lens',
  async (seed) => {
    const getRandom = createRandom(seed * 101);
    const pick = (min, max) => min + getRandom() * (max - min);
    const axes = createAxes(pick(10, 60) * (seed % 2 ? 1 : -1), pick(2, 22), pick(-8, 8));
    const lens = createLens(SIZE, pick(18, 40));
    const { photo, source } = await createStreetPhoto(seed, axes, lens);
    const actual = await findPerspective(photo, source);

    const { horizontal, vertical } = getWorldAxes(axes);
    const horizontalErrors = horizontal.map((axis) =>
      Math.min(...actual.slice(0, 2).map((point) => getErrorDegrees(lens, point, axis))),
    );
    expect(Math.max(...horizontalErrors)).toBeLessThan(3);
    expect(getErrorDegrees(lens, actual[2], vertical)).toBeLessThan(3);
  },
);

it.each([
  [1, 0],
  [2, 35],
])('gives a %i-point guide for a level camera turned by %i°', async (expected, headingDegrees) => {
  const axes = createAxes(headingDegrees, 0, 0);
  const { photo, source } = await createStreetPhoto(1, axes, createLens(SIZE, 26));
  expect(await findPerspective(photo, source)).toHaveLength(expected);
});

it('returns sheet coordinates for a moved and resized photo', async () => {
  const { photo, source } = await createStreetPhoto(1, createAxes(0, 0, 0), createLens(SIZE, 26));
  const placement = { x: 100, y: 50, scale: 2, angleRadians: 0 };
  const [actual] = await findPerspective({ ...photo, placement }, source);
  expect(Math.hypot(actual.x - 1124, actual.y - 818)).toBeLessThan(10);
});

it.each([
  ['one color', () => {}],
  ['noise', (canvas) => drawNoise(canvas, createRandom(1), 255)],
  ['edges in random directions', (canvas) => drawClutter(canvas, createRandom(1), 250)],
])('finds nothing in a photo of %s', async (_, draw) => {
  const { photo, source } = await createPhotoFixture(SIZE, (canvas) => {
    canvas.clear(Skia.Color(SKY_COLOR));
    draw(canvas);
  });
  expect(await findPerspective(photo, source)).toBeNull();
});

it('stops when it is cancelled', async () => {
  const { photo, source } = await createPhotoFixture(SIZE, () => {});
  const controller = new AbortController();
  controller.abort();
  const { signal } = controller;
  await expect(findPerspective(photo, source, { signal })).rejects.toThrow(CancelledError);
});
