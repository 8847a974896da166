import { createLayer } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createElementEdit } from '@/core/document/operations';
import { SheetEditor } from '@/core/document/SheetEditor';
import { createStroke } from '@/core/elements/stroke';
import { drawSheet } from '@/rendering/drawSheet';
import { saveLayerGroup } from '@/rendering/saveLayerGroup';
import { createTestSheet, TEST_PEN_STYLE } from '@/testing/createToolDriver';
import { createTestInkResources, renderPixels } from '@/testing/skia';
import { createRandom } from '@/utils/createRandom';

import { SceneBuilder } from './SceneBuilder';

const resources = createTestInkResources();
const SIZE = 600;
const bounds = { minX: 0, minY: 0, maxX: SIZE, maxY: SIZE };
const view = { bounds, pixelScale: 1 };
const getRandom = createRandom(3);

function createRandomStroke(order, style = {}) {
  const values = [0, 1].flatMap(() => [getRandom() * SIZE, getRandom() * SIZE, 0.5, 0]);
  const color = ['#cc3322', '#2255cc', '#ffdd00'][order % 3];
  return createStroke({ ...TEST_PEN_STYLE, widthMm: 4, color, ...style }, values, order);
}

function createInkedLayer(properties = {}, hasMultiplyInk = true) {
  const strokes = Array.from({ length: 12 }, (_, order) =>
    createRandomStroke(
      order,
      hasMultiplyInk && order % 2 ? { blend: 'multiply', opacity: 0.6 } : {},
    ),
  );
  return { ...createLayer('Layer'), elements: createElementList(strokes), ...properties };
}

function openSheet(layers, activeIndex = 0) {
  const editor = new SheetEditor(createTestSheet({ layers }));
  const builder = new SceneBuilder({ editor, resources }, layers[activeIndex].id);
  editor.subscribeToChanges((operations) => builder.applyEdit(operations));
  builder.setView(view, false);
  const { scene } = builder.update(Infinity);
  return { editor, builder, scene };
}

function renderScene(scene) {
  return renderPixels(SIZE, SIZE, (canvas) => {
    canvas.drawPicture(scene.below);
    saveLayerGroup(canvas, scene.activeAppearance, true);
    canvas.drawPicture(scene.active);
    canvas.restore();
    canvas.drawPicture(scene.above);
  });
}

/** The fraction of pixel values that differ visibly. Clipping moves anti-aliased edges slightly. */
async function getDifferenceFromExport(scene, sheet) {
  const actual = await renderScene(scene);
  const expected = await renderPixels(SIZE, SIZE, (canvas) =>
    drawSheet(canvas, sheet, { resources, underlaySource: null, ...view }),
  );
  const differing = actual.bytes.filter(
    (value, index) => Math.abs(value - expected.bytes[index]) > 24,
  );
  return differing.length / actual.bytes.length;
}

it.each([0, 1, 2, 3])('looks like the export with layer %i active', async (activeIndex) => {
  const layers = [{}, { blend: 'multiply', opacity: 80 }, { opacity: 50 }, {}].map((properties) =>
    createInkedLayer(properties),
  );
  const { editor, scene } = openSheet(layers, activeIndex);
  expect(await getDifferenceFromExport(scene, editor.sheet)).toBeLessThan(0.001);
});

it.each([
  ['normal ink', {}, false],
  ['the first multiply ink', { blend: 'multiply' }, false],
  ['normal ink over multiply ink', {}, true],
])('patches its tiles when %s is added', async (_name, style, hasMultiplyInk) => {
  const layers = [createInkedLayer(), createInkedLayer({}, hasMultiplyInk)];
  const { editor, builder } = openSheet(layers, 1);
  editor.apply([createElementEdit(layers[1].id, [], [createRandomStroke(12, style)])]);
  const { scene } = builder.update(Infinity);
  expect(await getDifferenceFromExport(scene, editor.sheet)).toBeLessThan(0.001);
});

it('patches its tiles when a stroke is removed from the middle of a layer', async () => {
  const layer = createInkedLayer();
  const { editor, builder } = openSheet([layer]);
  editor.apply([createElementEdit(layer.id, [layer.elements[0][6]], [])]);
  const { scene } = builder.update(Infinity);
  expect(await getDifferenceFromExport(scene, editor.sheet)).toBeLessThan(0.001);
});

it('holds back the scene until an edit is wholly rendered', () => {
  const layer = createInkedLayer();
  const { editor, builder } = openSheet([layer]);
  editor.apply([createElementEdit(layer.id, [], [createRandomStroke(12)])]);
  expect(builder.update(0)).toEqual({ scene: null, isComplete: false });
});

it('draws a translucent stroke once when its rendering was interrupted', async () => {
  const layer = createInkedLayer({}, false);
  const { editor, builder } = openSheet([layer]);
  const stroke = createStroke(
    { ...TEST_PEN_STYLE, widthMm: 8, opacity: 0.5 },
    [50, 50, 0.5, 0, 450, 450, 0.5, 9],
    12,
  );
  editor.apply([createElementEdit(layer.id, [], [stroke])]);
  // The deadline passes after one step, which draws the stroke without publishing the tile.
  jest.spyOn(performance, 'now').mockReturnValueOnce(0).mockReturnValueOnce(2);
  builder.update(1);
  editor.apply([createElementEdit(layer.id, [], [createRandomStroke(13)])]);
  const { scene } = builder.update(Infinity);
  expect(await getDifferenceFromExport(scene, editor.sheet)).toBeLessThan(0.001);
});

it('shows the previous level while the tiles of a new zoom are missing', async () => {
  const { editor, builder } = openSheet([createInkedLayer()]);
  builder.setView({ bounds, pixelScale: 2 }, false);
  const { scene } = builder.update(0);
  expect(await getDifferenceFromExport(scene, editor.sheet)).toBeLessThan(0.001);
});

it('pans a sheet of 10,000 strokes without reading any of them again', () => {
  const strokes = Array.from({ length: 10_000 }, (_, order) => {
    const [x, y] = [getRandom() * 6000, getRandom() * 4000];
    return createStroke(TEST_PEN_STYLE, [x, y, 0.5, 0, x + 50, y + 20, 0.5, 9], order);
  });
  const { editor, builder } = openSheet([
    createInkedLayer({ elements: createElementList(strokes) }),
  ]);
  const panTo = (x) => {
    const panned = { minX: x, minY: 0, maxX: x + 3000, maxY: 4000 };
    builder.setView({ bounds: panned, pixelScale: 0.25 }, false);
    return builder.update(Infinity);
  };
  [0, 3000].forEach(panTo);
  const findElements = jest.spyOn(editor, 'findElements');
  for (let x = 3000; x >= 0; x -= 100) panTo(x);
  expect(findElements).not.toHaveBeenCalled();
});

it('draws the same ink from its tiles as from its scene', async () => {
  const layers = [{}, { opacity: 50 }, {}].map((properties) => createInkedLayer(properties));
  const { builder, scene } = openSheet(layers, 1);
  const actual = await renderPixels(SIZE, SIZE, (canvas) => builder.drawInkTiles(canvas));
  const expected = await renderScene(scene);
  expect(Buffer.compare(actual.bytes, expected.bytes)).toBe(0);
});
