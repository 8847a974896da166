import { resizeToRatio } from '@/core/document/scaleChanges';
import { getPerspectiveGrid } from '@/core/guides/perspectiveGrid';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { getPerspectiveHandles } from '@/core/guides/perspectiveHandles';
import { createCanvasDriver } from '@/testing/createCanvasDriver';
import { createTestSheet } from '@/testing/createToolDriver';

jest.useFakeTimers();

const LEFT = { x: 100, y: 200 };
const RIGHT = { x: 700, y: 200 };
const BELOW = { x: 400, y: 4500 };

function openSheet(vanishingPoints, tier = 'pro') {
  const sheet = createTestSheet({ perspective: createPerspectiveGuide(vanishingPoints) });
  const driver = createCanvasDriver({ tier, sheet });
  driver.session.guides.store.setState({ hasPerspectiveHandles: true });
  return driver;
}

const getSavedPoints = ({ session }) =>
  session.editor.sheet.perspective.vanishingPoints.map(({ x, y }) => [
    Math.round(x),
    Math.round(y),
  ]);

it.each([
  ['the point of a one-point guide', [LEFT], [290, 410], [300, 400]],
  ['the horizontal of a one-point guide', [LEFT], [600, 520], [600, 500]],
  ['the right point of a two-point guide', [LEFT, RIGHT], [510, 410], [500, 400]],
  ['the vertical of a two-point guide', [LEFT, RIGHT], [415, 300], [400, 300]],
  ['the third point of a three-point guide', [LEFT, RIGHT, BELOW], [420, 700], [400, 700]],
  ['a 30° isometric axis', [], [573.2, 400], [573, 400]],
])('draws along %s', async (_name, vanishingPoints, end, expected) => {
  const driver = openSheet(vanishingPoints);
  await driver.drag([400, 500], end);
  expect(driver.getLastPoints()).toEqual([[400, 500], expected]);
});

it('reads out no length for a foreshortened line', async () => {
  const driver = openSheet([LEFT, RIGHT]);
  await driver.drag([400, 500], [510, 410]);
  expect(driver.getReadout()).toBeNull();
});

it.each([{ isAssistOn: false }, { isVisible: false }])(
  'draws freehand with %p',
  async (changes) => {
    const driver = openSheet([LEFT, RIGHT]);
    driver.session.guides.updatePerspective(changes);
    await driver.drag([400, 500], [510, 410]);
    expect(driver.getLastPoints().at(-1)).toEqual([510, 410]);
  },
);

it.each(['free', 'plus'])('shows no guide on %s', (tier) => {
  expect(openSheet([LEFT, RIGHT], tier).getGuides().perspective).toBeNull();
});

it('keeps the horizon level when a point is dragged almost along it', async () => {
  const driver = openSheet([LEFT, RIGHT]);
  await driver.drag([100, 200], [160, 206]);
  expect(getSavedPoints(driver)).toEqual([
    [160, 200],
    [700, 200],
  ]);
});

it('undoes a whole drag in one step', async () => {
  const driver = openSheet([LEFT]);
  await driver.drag([100, 200], [150, 250], [200, 300]);
  driver.session.editor.undo();
  expect(driver.getGuides().perspective.vanishingPoints).toEqual([LEFT]);
});

it('restores the guide when a drag is cancelled', async () => {
  const driver = openSheet([LEFT]);
  await driver.pointerDown(100, 200);
  await driver.pointerMove(200, 300);
  await driver.pointerCancel(200, 300);
  expect(driver.getGuides().perspective.vanishingPoints).toEqual([LEFT]);
});

it('moves both points with the horizon', async () => {
  const driver = openSheet([LEFT, RIGHT]);
  await driver.drag([400, 200], [430, 300]);
  expect(getSavedPoints(driver)).toEqual([
    [100, 300],
    [700, 300],
  ]);
});

it('halves the distance of a far point when its edge handle is dragged halfway in', async () => {
  const driver = openSheet([LEFT, RIGHT, { x: 400, y: 1_000_374 }]);
  const { perspective, area } = driver.getGuides();
  const { point } = getPerspectiveHandles(perspective, driver.session.viewport.get(), area)[2];
  await driver.drag([point.x, point.y], [400, (point.y + 374) / 2]);
  expect(getSavedPoints(driver)[2]).toEqual([400, 500_374]);
});

it('draws a bounded number of grid lines for a point at any distance', () => {
  const guide = createPerspectiveGuide([{ x: 1e12, y: 0 }]);
  const viewport = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  const [rays] = getPerspectiveGrid(guide, viewport, { width: 800, height: 800 }).axes;
  expect(rays.length).toBeGreaterThan(15);
  expect(rays.length).toBeLessThan(50);
});

it('moves the points with a scale change that resizes the sheet', async () => {
  const driver = openSheet([LEFT, RIGHT]);
  driver.session.editor.apply(await resizeToRatio(driver.session.editor.sheet, 50));
  expect(getSavedPoints(driver)).toEqual([
    [200, 400],
    [1400, 400],
  ]);
});
