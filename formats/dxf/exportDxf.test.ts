import DxfParser from 'dxf-parser';

import {
  createExportJob,
  createLayerWith,
  createLine,
  runExporter,
} from '@/testing/createExportFixture';
import { createTimedLine } from '@/testing/createRecordingFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { createTestNote } from '@/testing/draftingFixtures';

import { DxfDrawing } from './DxfDrawing';
import { exportDxf } from './exportDxf';

const PAPER = { widthMm: 297, heightMm: 210 };
const INK = { color: '#000000', opacity: 1, blend: 'normal' };

async function exportLayers(layers, properties = {}) {
  const sheet = createTestSheet({
    paper: PAPER,
    scaleRatio: 50,
    units: 'm',
    layers,
    ...properties,
  });
  const text = (await runExporter(exportDxf, createExportJob([sheet]))).toString();
  return { text, ...new DxfParser().parseSync(text) };
}

function exportText(text, properties = {}) {
  const drawing = new DxfDrawing(createTestSheet({ scaleRatio: 100, units: 'mm', paper: null }));
  const layout = { x: 10, y: 20, sizePx: 100, angleRadians: 0, align: 'left', font: 'regular' };
  drawing.addPrimitive({ type: 'text', text, ...INK, ...layout, ...properties }, '0');
  const view = { minX: 0, minY: 0, maxX: 100, maxY: 100 };
  const parts = [drawing.formatPrologue(view), drawing.flushEntities(), drawing.formatEpilogue()];
  return new DxfParser().parseSync(parts.join('')).entities;
}

const createWallLayer = (properties = {}, style = {}) =>
  createLayerWith([createLine(style, [0, 2100, 1524, 576])], properties);

const getPoints = ({ vertices }) => vertices.map(({ x, y }) => [x, y]);

it.each([
  ['m', 6, 7.62],
  ['cm', 5, 762],
  ['mm', 4, 7620],
  ['ft', 2, 25],
  ['in', 1, 300],
])('writes real lengths in %s, with y up', async (units, insertionUnits, length) => {
  const { header, entities } = await exportLayers([createWallLayer()], { units });
  expect(header.$INSUNITS).toBe(insertionUnits);
  expect(getPoints(entities[0]).flat()).toEqual([0, 0, length, length]);
});

it('is unitless, at paper size, for a sheet that is not to scale', async () => {
  const { header, entities } = await exportLayers([createWallLayer()], { scaleRatio: null });
  expect(header.$INSUNITS).toBe(0);
  expect(getPoints(entities[0])[1]).toEqual([152.4, 152.4]);
});

it('writes a freehand stroke as its center line', async () => {
  const layer = createLayerWith([createTimedLine(100, { pen: 'watercolor' })]);
  const { entities } = await exportLayers([layer]);
  expect(entities.map(getPoints).flat(2)).toEqual([0, 10, 5, 10]);
});

it('gives a dashed stroke a line type', async () => {
  const { entities, tables } = await exportLayers([createWallLayer({}, { pen: 'dashed' })]);
  const { pattern } = tables.lineType.lineTypes[entities[0].lineType];
  expect(pattern.map(Math.sign)).toEqual([1, -1]);
});

it('keeps the color of ink', async () => {
  const { entities } = await exportLayers([createWallLayer({}, { color: '#d03020' })]);
  expect(entities[0].color).toBe(0xd03020);
});

it('holds no trace of a hidden layer', async () => {
  const layers = [createWallLayer(), createWallLayer({ name: 'Option B', visible: false })];
  const { text, entities } = await exportLayers(layers);
  expect(entities).toHaveLength(1);
  expect(text).not.toContain('Option B');
});

it('makes layer names valid and unique', async () => {
  const names = ['Walls', 'WALLS', '1:50 <a/b>', '0', '墙\n0\nEOF'];
  const { entities, tables } = await exportLayers(names.map((name) => createWallLayer({ name })));
  const expected = ['Walls', 'WALLS (2)', '1_50 _a_b_', '0 (2)', '墙 0 EOF'];
  expect(entities.map((entity) => entity.layer)).toEqual(expected);
  expect(Object.keys(tables.layer.layers)).toEqual(['0', ...expected]);
});

it('writes only finite numbers for an empty sheet', async () => {
  expect((await exportLayers([createLayerWith([])])).text).not.toMatch(/NaN|Infinity|undefined/);
});

it('opens on its content, also when that has text', async () => {
  const layers = [createWallLayer(), createLayerWith([createTestNote('Hall')])];
  const { text } = await exportLayers(layers);
  const viewHeightMeters = Number(/\*Active\n[^]*?\n40\n(.+)/.exec(text)[1]);
  expect(viewHeightMeters).toBeGreaterThan(7.62);
  expect(viewHeightMeters).toBeLessThanOrEqual(10.5);
});

it('writes text at its real height and angle', () => {
  expect(exportText('Hall', { angleRadians: -Math.PI / 2 })).toMatchObject([
    { type: 'TEXT', startPoint: { x: 100, y: -200 }, textHeight: 727, rotation: 90 },
  ]);
});

it.each([
  ['Küche 厨房 مطبخ 12 m²', 'Küche 厨房 مطبخ 12 m²'],
  ['a\r\n0\nLINE', 'a  0 LINE'],
  ['5% or 10%%d', '5% or 10%%%%%%d'],
  ['m^J', 'm^ J'],
  ['C:\\U+0041', 'C:\\U+005CU+0041'],
])('keeps %j as text', (text, expected) => {
  expect(exportText(text).map((entity) => entity.text)).toEqual([expected]);
});
