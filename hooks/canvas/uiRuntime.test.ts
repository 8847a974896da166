import { PENS } from '@/core/pens/pens';
import { drawFrame } from '@/rendering/frame/drawFrame';
import { drawGuides } from '@/rendering/guides/drawGuides';
import { createCanvasDriver } from '@/testing/createCanvasDriver';
import { renderPixels } from '@/testing/skia';
import { copyToUiRuntime } from '@/testing/uiRuntime';

const SIZE = { width: 800, height: 800 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => jest.useRealTimers());

/** Draws as useCanvasSurface does, with the code that the UI runtime evaluates. */
async function renderFrame({ app, session, getGuides }) {
  await jest.advanceTimersByTimeAsync(50);
  const { viewport, scene, liveStrokes, guides } = session.frameState;
  const { fonts } = app.inkResources;
  const frame = {
    size: SIZE,
    viewport: viewport.get(),
    scene: scene.get(),
    liveStrokes: liveStrokes.get(),
    preview: null,
    isGridVisible: true,
    scaleBarOrigin: { x: 20, y: 780 },
    guides: getGuides(),
    readout: guides.readout.get(),
    monoFont: fonts.mono,
    fonts,
  };
  const { bytes } = await renderPixels(SIZE.width, SIZE.height, (canvas) => {
    for (const draw of [drawFrame, drawGuides])
      copyToUiRuntime(draw)(canvas, copyToUiRuntime(frame));
  });
  return Buffer.from(bytes);
}

it.each(Object.keys(PENS))('draws a live %s stroke on the UI runtime', async (pen) => {
  const driver = createCanvasDriver();
  driver.app.settingsStore.setState({ pen });
  const emptyFrame = await renderFrame(driver);

  await driver.pointerDown(100, 100);
  for (let step = 1; step <= 80; step++)
    await driver.pointerMove(100 + step * 7, 100 + step ** 2 / 12);

  expect((await renderFrame(driver)).equals(emptyFrame)).toBe(false);
});

it.each(['superRuler', 'triangle', 'protractor'])(
  'draws the %s on the UI runtime',
  async (kind) => {
    const driver = createCanvasDriver();
    const emptyFrame = await renderFrame(driver);
    driver.session.guides.showInstrument(kind);
    expect((await renderFrame(driver)).equals(emptyFrame)).toBe(false);
  },
);

it.each([0, 1, 2, 3])('draws a guide of %i vanishing points on the UI runtime', async (count) => {
  const driver = createCanvasDriver();
  const emptyFrame = await renderFrame(driver);
  driver.session.guides.store.setState({ hasPerspectiveHandles: true });
  driver.session.guides.setVanishingPointCount(count);
  expect((await renderFrame(driver)).equals(emptyFrame)).toBe(false);
});

it('publishes a touch to the JavaScript thread, so that sync waits for it', async () => {
  const driver = createCanvasDriver();
  const modes = [];
  driver.session.frameState.gesture.addListener(1, ({ router }) => modes.push(router.mode));
  await driver.drag([100, 100]);
  expect(modes).toEqual(['finger', 'idle']);
});

it('changes only the scene, once, when a stroke is committed', async () => {
  const driver = createCanvasDriver();
  await driver.pointerDown(100, 100);
  await driver.pointerMove(200, 120);
  await jest.advanceTimersByTimeAsync(200);
  const { scene, guides, liveStrokes } = driver.session.frameState;
  const changes = [];
  scene.addListener(1, () => changes.push('scene'));
  guides.settings.addListener(1, () => changes.push('guides'));
  liveStrokes.addListener(1, ({ length }) => length > 0 && changes.push('liveStroke'));
  await driver.pointerUp(200, 120);
  await jest.advanceTimersByTimeAsync(2000);
  expect(changes).toEqual(['scene']);
});
