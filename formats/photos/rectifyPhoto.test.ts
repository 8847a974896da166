import { Skia } from '@shopify/react-native-skia';

import { getCameraAxes } from '@/core/camera/motionSample';
import { createLens, projectPolygon } from '@/core/camera/projection';
import { getPlacementMatrix, invertMatrix, transformPoint } from '@/core/geometry/matrix';
import { planElevation } from '@/core/rectification/planElevation';
import { getPxPerUnit } from '@/core/units/scale';
import { decodeImage } from '@/rendering/renderImage';
import { createPhotoFixture, fillPath } from '@/testing/photoFixtures';
import { readPixels } from '@/testing/skia';

import { rectifyPhoto } from './rectifyPhoto';

const SIZE = { width: 2400, height: 1800 };
const POSE = {
  ...getCameraAxes({ attitude: { alpha: -0.9, beta: 1.6, gamma: 0 }, screenAngleDegrees: 3 }),
  position: [-2, -4, 1.6],
};

/** Projects a rectangle of the wall y = 0, given in meters from its top left corner at z = 3. */
function projectRectangle(left, top, right, bottom) {
  const corners = [
    [left, 0, 3 - top],
    [right, 0, 3 - top],
    [right, 0, 3 - bottom],
    [left, 0, 3 - bottom],
  ];
  return projectPolygon(POSE, createLens(SIZE, 26), corners);
}

it('puts a window of an oblique wall at its real position, within 2 cm', async () => {
  const { photo, access } = await createPhotoFixture(SIZE, (canvas) => {
    canvas.clear(Skia.Color('white'));
    fillPath(canvas, `M${projectRectangle(1, 0.8, 4.5, 2).join(' ')}Z`, 'black');
  });
  const values = projectRectangle(0, 0, 6, 3);
  const corners = [0, 2, 4, 6].map((index) => ({ x: values[index], y: values[index + 1] }));
  const plan = planElevation({ corners, width: 6, height: 3, units: 'm' }, photo);
  const elevation = await rectifyPhoto(photo, plan, access);

  const bytes = await access.files.read(access.library.getAssetPath(elevation.assetId));
  const { getPixel } = readPixels(await decodeImage(bytes));
  const sheetToImage = invertMatrix(getPlacementMatrix(elevation.placement));
  const pxPerMeter = getPxPerUnit(plan.scaleRatio, 'm');
  function isWindow([xMeters, yMeters]) {
    const { x, y } = transformPoint(
      { x: xMeters * pxPerMeter, y: yMeters * pxPerMeter },
      sheetToImage,
    );
    return getPixel(Math.floor(x), Math.floor(y))[0] < 128;
  }
  const inside = [
    [1.02, 0.82],
    [4.48, 1.98],
  ];
  const outside = [
    [0.98, 0.82],
    [1.02, 0.78],
    [4.52, 1.98],
    [4.48, 2.02],
  ];
  expect(inside.map(isWindow)).toEqual([true, true]);
  expect(outside.map(isWindow)).toEqual([false, false, false, false]);
});
