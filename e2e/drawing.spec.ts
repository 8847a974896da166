import { openBlankCanvas, selectTool } from './support/canvas';
import { expect, test } from './support/fixtures';
import { findScreenLines, readScreenPixels } from './support/pixels';
import { getButton, openSheet } from './support/projects';
import { leaveCanvasAndRestart } from './support/restart';
import { getLinePoints } from './support/touchDriver';

/** The rows from 140 to 540 are clear of every tool bar. */
const findLines = (page, x) => findScreenLines(page, x, 140, 540);

const countLines = async (page, x = 150) => (await findLines(page, x)).length;

test('acceptance check 7: ten strokes drawn offline survive a restart', async ({
  page,
  context,
  openApp,
  touch,
}) => {
  await openApp();
  await openBlankCanvas(page);
  await context.setOffline(true);
  for (let y = 200; y < 400; y += 20) await touch.drag({ x: 60, y }, { x: 300, y }, 2);
  await expect.poll(() => countLines(page)).toBe(10);
  // The browser needs the network to load the app itself.
  await context.setOffline(false);

  await leaveCanvasAndRestart(page);
  await openSheet(page, 'Studio', 'Sheet 1');
  await expect.poll(() => countLines(page)).toBe(10);
});

test('acceptance check 11: a twisted pinch keeps the view at 0° while rotation is locked', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp();
  await openBlankCanvas(page);
  await touch.drag({ x: 100, y: 300 }, { x: 260, y: 300 }, 2);
  const center = { x: 180, y: 340 };
  await touch.pinch({ center, startDistance: 100, endDistance: 200, twistRadians: 0.2 });

  await expect.poll(async () => (await findLines(page, 60))[0]).toBeCloseTo(259, -1);
  const [leftY] = await findLines(page, 60);
  expect(await findLines(page, 300)).toEqual([expect.closeTo(leftY, -0.5)]);
});

test('a 200-point stroke causes no React render before its commit', async ({
  page,
  openApp,
  touch,
}) => {
  // React reports each commit to this hook of its developer tools, in production builds too.
  await page.addInitScript(() => {
    window.reactCommitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
    };
  });
  const getCommitCount = () => page.evaluate(() => window.reactCommitCount);
  await openApp();
  await openBlankCanvas(page);
  const [start, ...points] = getLinePoints({ x: 20, y: 160 }, { x: 300, y: 520 }, 199);
  await touch.pointerDown(start);
  await expect
    .poll(async () => (await readScreenPixels(page)).getPixel(start)[0])
    .toBeLessThan(245);

  const expected = await getCommitCount();
  for (const point of points) await touch.pointerMove(point);
  expect(await getCommitCount()).toBe(expected);
  await touch.pointerUp();
  await expect.poll(getCommitCount).toBeGreaterThan(expected);
});

test('a touch while the stylus draws adds no ink and does not move the view', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp();
  await openBlankCanvas(page);
  await touch.stylusDown({ x: 100, y: 200 });
  await touch.stylusMove({ x: 140, y: 200 });
  await touch.pointerDown({ x: 100, y: 400 });
  await touch.pointerMove({ x: 220, y: 450 });
  await touch.stylusMove({ x: 200, y: 200 });
  await touch.stylusUp({ x: 200, y: 200 });
  await touch.pointerUp();

  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect.poll(() => findLines(page, 170)).toEqual([expect.closeTo(200, -0.5)]);
});

test('the eraser cuts a line, and a two-finger tap undoes the cut', async ({
  page,
  openApp,
  touch,
}) => {
  await openApp();
  await openBlankCanvas(page);
  await touch.drag({ x: 60, y: 300 }, { x: 300, y: 300 }, 2);
  await selectTool(page, 'Eraser');
  await touch.drag({ x: 150, y: 200 }, { x: 150, y: 400 }, 1);
  await expect.poll(() => Promise.all([countLines(page, 100), countLines(page)])).toEqual([1, 0]);

  await touch.tap({ x: 100, y: 480 }, 2);
  await expect.poll(() => countLines(page)).toBe(1);
});
