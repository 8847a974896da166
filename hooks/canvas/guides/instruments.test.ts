import { reinterpretScale } from '@/core/document/scaleChanges';
import { PENS } from '@/core/pens/pens';
import { createCanvasDriver } from '@/testing/createCanvasDriver';

jest.useFakeTimers();

/** The origin is at (100, 400) for a ruler or a triangle, and at (400, 400) for a protractor. */
function showInstrument(kind, options = {}) {
  const driver = createCanvasDriver({ tier: 'plus' });
  driver.session.guides.showInstrument(kind);
  driver.session.guides.store.setState(options);
  const pose = kind === 'protractor' ? { x: 400, size: 200 } : { x: 100, size: 400 };
  driver.session.frameState.guides.pose.set({ ...pose, y: 400, angleRadians: 0 });
  return driver;
}

const getDegrees = (driver) => (driver.getGuides().instrument.angleRadians * 180) / Math.PI;

describe('super ruler', () => {
  it.each(Object.keys(PENS))('holds the %s pen to its edge', async (pen) => {
    const driver = showInstrument('superRuler');
    driver.app.settingsStore.setState({ pen });
    await driver.drag([150, 388], [250, 370], [450, 420]);
    expect(driver.getStrokes()[0].pen).toBe(pen);
    expect(driver.getLastPoints()).toEqual([
      [150, 400],
      [450, 400],
    ]);
  });

  it('reads out the length from its zero', async () => {
    const driver = showInstrument('superRuler');
    await driver.drag([105, 390], [520, 385]);
    expect(driver.getReadout()).toBe('4.20 m · 0°');
  });

  it('does not round a length to steps that are coarse on screen', async () => {
    const driver = showInstrument('superRuler');
    const { editor } = driver.session;
    editor.apply(reinterpretScale(editor.sheet, 1));
    await driver.drag([150, 390], [283, 390]);
    expect(driver.getLastPoints().at(-1)).toEqual([283, 400]);
  });

  it('leaves a stroke away from it freehand', async () => {
    const driver = showInstrument('superRuler');
    await driver.drag([150, 200], [250, 220]);
    expect(driver.getLastPoints().at(-1)).toEqual([250, 220]);
  });

  it.each([
    ['parallel', [350, 230], [350, 200]],
    ['perpendicular', [170, 100], [150, 100]],
  ])('makes a distant stroke %s in parallel mode', async (_name, end, expected) => {
    const driver = showInstrument('superRuler', { isParallel: true });
    await driver.drag([150, 200], end);
    expect(driver.getLastPoints()).toEqual([[150, 200], expected]);
  });

  it('slides with one finger and leaves no ink', async () => {
    const driver = showInstrument('superRuler');
    await driver.drag([300, 430], [330, 330]);
    expect(driver.getGuides().instrument).toMatchObject({
      x: expect.closeTo(130),
      y: expect.closeTo(300),
    });
    expect(driver.getStrokes()).toEqual([]);
  });

  async function twist(driver) {
    await driver.pointerDown(200, 430);
    await driver.pointerDown(400, 430, { id: 1 });
    await driver.pointerMove(400, 320, { id: 1 });
    await driver.pointerUp(400, 320, { id: 1 });
    await driver.pointerUp(200, 430);
  }

  it('snaps a two-finger turn of 28.8° to 30°, with a haptic', async () => {
    const driver = showInstrument('superRuler');
    await twist(driver);
    expect(getDegrees(driver)).toBeCloseTo(-30, 9);
    expect(driver.app.services.haptics.play.mock.calls).toEqual([['snap']]);
  });

  it('turns freely with snapping off', async () => {
    const driver = showInstrument('superRuler', { isSnapOn: false });
    await twist(driver);
    expect(driver.getReadout()).toBe('28.8°');
  });

  it('swings about its zero by its handle', async () => {
    const driver = showInstrument('superRuler');
    await driver.drag([494, 447], [147, 6]);
    expect(getDegrees(driver)).toBeCloseTo(-90, 9);
    expect(driver.getGuides().instrument).toMatchObject({ x: 100, y: 400 });
  });

  it('slides under a finger while a stylus keeps its line', async () => {
    const driver = showInstrument('superRuler');
    const stylus = { id: 1, isStylus: true };
    await driver.pointerDown(150, 395, stylus);
    await driver.drag([300, 430], [300, 530]);
    await driver.pointerUp(350, 395, stylus);
    expect(driver.getGuides().instrument.y).toBeCloseTo(500);
    expect(driver.getLastPoints()).toEqual([
      [150, 400],
      [350, 400],
    ]);
  });

  it('is put away by a tap on its close button', async () => {
    const driver = showInstrument('superRuler');
    await driver.drag([106, 447]);
    expect(driver.getGuides().instrument).toBeNull();
  });

  it('stops constraining after a downgrade', async () => {
    const driver = showInstrument('superRuler');
    driver.app.entitlementStore.setState({ tier: 'free' });
    await driver.drag([150, 388], [450, 420]);
    expect(driver.getLastPoints().at(-1)).toEqual([450, 420]);
  });
});

describe('triangle', () => {
  it.each([
    ['base', 30, [104, 410], [300, 420], '2.00 m · 0°'],
    ['upright', 30, [92, 398], [85, 250], '1.50 m · 90°'],
    ['30° side', 30, [504, 395], [326.8, 300], '2.00 m · 150°'],
    ['45° side', 45, [504, 395], [358.6, 258.6], '2.00 m · 135°'],
  ])('draws from a corner along its %s', async (_name, triangleDegrees, start, end, expected) => {
    const driver = showInstrument('triangle', { triangleDegrees });
    await driver.drag(start, end);
    expect(driver.getReadout()).toBe(expected);
  });

  it('draws at 60° once it is turned upright', async () => {
    const driver = showInstrument('triangle');
    driver.session.frameState.guides.pose.set({
      x: 400,
      y: 500,
      size: 400,
      angleRadians: -Math.PI / 2,
    });
    await driver.drag([398, 96], [300, 273.2]);
    expect(driver.getReadout()).toBe('2.00 m · 60°');
  });
});

describe('protractor', () => {
  it('draws a ray from its center at a whole degree', async () => {
    const driver = showInstrument('protractor');
    await driver.drag([405, 396], [640, 220]);
    expect(driver.getReadout()).toBe('3.00 m · 37°');
    expect(driver.getLastPoints()[0]).toEqual([400, 400]);
  });

  it('draws an arc of more than a half turn on its rim', async () => {
    const driver = showInstrument('protractor');
    await driver.drag([612, 400], [610, 360], [400, 180], [190, 400], [400, 620]);
    const radii = driver.getLastPoints().map(([x, y]) => Math.round(Math.hypot(x - 400, y - 400)));
    expect(new Set(radii)).toEqual(new Set([200]));
    expect(driver.getReadout()).toBe('9.42 m · 270° · R 2.00 m');
  });

  it('reads the angle of a radius that is drawn inwards', async () => {
    const driver = showInstrument('protractor');
    await driver.drag([402, 190], [405, 300]);
    expect(driver.getReadout()).toBe('1.00 m · 90°');
  });

  it('draws a concentric arc inside its ring', async () => {
    const driver = showInstrument('protractor');
    await driver.drag([500, 400], [498, 370], [400, 290]);
    expect(driver.getReadout()).toBe('1.57 m · 90° · R 1.00 m');
  });
});

it('draws with the technical pen once the tier lacks the selected pen', async () => {
  const driver = createCanvasDriver({ tier: 'plus' });
  driver.app.settingsStore.setState({ pen: 'charcoal' });
  await driver.drag([100, 100], [200, 100]);
  driver.app.entitlementStore.setState({ tier: 'free' });
  await driver.drag([100, 200], [200, 200]);
  expect(driver.getStrokes().map(({ pen }) => pen)).toEqual(['charcoal', 'technical']);
});
