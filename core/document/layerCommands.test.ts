import { createStroke } from '@/core/elements/stroke';

import { createLayer, createSheet } from './createSheet';
import { addLayer, deleteLayer, duplicateLayer, mergeLayerDown, moveLayer } from './layerCommands';
import { applyOperation, invertOperations } from './operations';

function createInkedLayer(name, color, properties) {
  const style = { pen: 'technical', widthMm: 1, color, opacity: 0.8, blend: 'normal' };
  const elements = [[createStroke(style, [0, 0, 0.5, 0], 0)]];
  return { ...createLayer(name), id: name, elements, ...properties };
}

function createTwoLayerSheet({ lower, upper } = {}) {
  const layers = [
    createInkedLayer('Walls', '#111111', lower),
    createInkedLayer('Notes', '#ff0000', upper),
  ];
  return createSheet({ name: 'Plan', scaleRatio: 50, units: 'm', layers });
}

const applyAll = (sheet, operations) => operations.reduce(applyOperation, sheet);
const getNames = (sheet) => sheet.layers.map((layer) => layer.name);

it('adds a layer above the given one, with an unused name', () => {
  const sheet = createTwoLayerSheet({ upper: { name: 'Layer 3' } });
  const actual = applyAll(sheet, addLayer(sheet, 'Walls').operations);
  expect(getNames(actual)).toEqual(['Walls', 'Layer 4', 'Layer 3']);
});

it('duplicates elements under new ids', () => {
  const sheet = createTwoLayerSheet();
  const { layers } = applyAll(sheet, duplicateLayer(sheet, 'Walls', 'Walls copy').operations);
  const [original, copy] = layers.map((layer) => layer.elements[0][0]);
  expect(copy).toEqual({ ...original, id: expect.not.stringMatching(original.id) });
});

it('moves a layer to an index', () => {
  const sheet = createTwoLayerSheet();
  expect(getNames(applyAll(sheet, moveLayer(sheet, 'Walls', 1)))).toEqual(['Notes', 'Walls']);
});

it('refuses to delete the last layer', () => {
  const sheet = createTwoLayerSheet();
  const remaining = applyAll(sheet, deleteLayer(sheet, 'Notes'));
  expect(() => deleteLayer(remaining, 'Walls')).toThrow('at least one layer');
});

it('bakes the opacity and blend of both merged layers into their elements', () => {
  const sheet = createTwoLayerSheet({
    lower: { opacity: 50, blend: 'multiply' },
    upper: { opacity: 25 },
  });
  const elements = [
    { color: '#111111', opacity: 0.4, blend: 'multiply' },
    { color: '#ff0000', opacity: 0.2, blend: 'normal' },
  ];
  expect(applyAll(sheet, mergeLayerDown(sheet, 'Notes')).layers).toMatchObject([
    { name: 'Walls', opacity: 100, blend: 'normal', elements: [elements] },
  ]);
});

it('undoes a merge', () => {
  const sheet = createTwoLayerSheet({ lower: { opacity: 50 } });
  const operations = mergeLayerDown(sheet, 'Notes');
  expect(applyAll(sheet, [...operations, ...invertOperations(operations)])).toEqual(sheet);
});

it.each([
  [{ upper: { locked: true } }, '“Notes” is locked'],
  [{ lower: { locked: true } }, '“Walls” is locked'],
  [{ upper: { visible: false } }, '“Notes” is hidden'],
  [{ lower: { visible: false } }, '“Walls” is hidden'],
])('refuses to merge %j', (properties, expected) => {
  expect(() => mergeLayerDown(createTwoLayerSheet(properties), 'Notes')).toThrow(expected);
});
