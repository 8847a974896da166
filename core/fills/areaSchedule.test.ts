import { createLayer } from '@/core/document/createSheet';
import { createRectangle, createTestFill } from '@/testing/createTestFill';
import { createTestSheet } from '@/testing/createToolDriver';

import { getAreaSchedule } from './areaSchedule';

const createSquare = (name) => createTestFill([createRectangle(0, 0, 100, 100)], { name });

function getSchedule(elements, layerProperties = {}) {
  const layer = { ...createLayer('Layer 1'), elements: [elements], ...layerProperties };
  return getAreaSchedule(createTestSheet({ layers: [layer] }));
}

it('totals fills by name, whatever its case', () => {
  expect(getSchedule(['Hall', 'Bath', 'hall'].map(createSquare))).toEqual({
    areas: [
      { name: 'Bath', count: 1, areaPx: 10_000 },
      { name: 'Hall', count: 2, areaPx: 20_000 },
    ],
    items: [],
    totalAreaPx: 30_000,
  });
});

it('sorts numbered names by their number', () => {
  const { areas } = getSchedule(['Bed 10', 'Bed 2'].map(createSquare));
  expect(areas.map(({ name }) => name)).toEqual(['Bed 2', 'Bed 10']);
});

it('leaves out a hidden layer', () => {
  expect(getSchedule([createSquare('Hall')], { visible: false }).areas).toEqual([]);
});

it('counts stencils', () => {
  const sofa = { kind: 'stencil', name: 'Sofa', artwork: { scaleRatio: 50 } };
  expect(getSchedule([sofa, sofa]).items).toEqual([{ name: 'Sofa', count: 2, areaPx: 0 }]);
});
