import { getArc } from '@/core/artwork/sketching';
import type { Sheet } from '@/types/document';

import { getBox, smoothPath } from './paths';
import { SAMPLE_COLORS } from './sampleColors';
import { SheetBuilder } from './SheetBuilder';

const { sand, timber, slate, water, leaf, darkLeaf, blossom, lavender, markup } = SAMPLE_COLORS;

const PATH_WEST = smoothPath([9.5, 17, 9, 13.5, 13, 10.5, 13, 6.5, 15, 4.5]);
const PATH_EAST = smoothPath([16.4, 4.5, 14.3, 7, 14.4, 11.2, 10.4, 14, 11, 17]);
const LAWN = smoothPath([6, 16, 2.2, 16, 2, 9, 5, 4, 12.6, 4, 12.4, 10, 8.4, 13, 8.6, 16, 6, 16]);
const POND = smoothPath([
  15, 15.8, 12, 15.8, 12.4, 13.4, 15, 12.8, 17.4, 11.4, 18.4, 15.6, 15, 15.8,
]);

const TREES = [
  { name: 'Deciduous tree', x: 3.2, y: 3.2, scale: 1, radius: 3, color: leaf },
  { name: 'Proposed tree', x: 8.6, y: 2.3, scale: 0.9, radius: 1.8, color: blossom },
  { name: 'Conifer', x: 17.6, y: 7.8, scale: 0.95, radius: 1.9, color: leaf },
  { name: 'Branching tree', x: 17.2, y: 19.2, scale: 0.9, radius: 2.2, color: blossom },
];

function drawSurfaces(builder: SheetBuilder): void {
  builder.addLayer('Surfaces');
  builder.addFill(LAWN, leaf, { hatch: 'grass', name: 'Lawn' });
  builder.addFill([...PATH_WEST, ...PATH_EAST], sand, { hatch: 'gravel' });
  builder.addFill(POND, water, { name: 'Pond' });
  builder.addFill(getBox(2, 17, 13, 21), timber, { hatch: 'timber', name: 'Terrace' });
  builder.addFill(getBox(13.5, 1, 19, 4.5), slate, { name: 'Studio' });
}

function drawOutlines(builder: SheetBuilder): void {
  builder.addLayer('Outlines');
  builder.addStroke(getBox(0, 0, 20, 22), 'centerLine', 0.35, slate);
  for (const path of [PATH_WEST, PATH_EAST, POND, getBox(2, 17, 13, 21)]) {
    builder.addStroke(path, 'technical', 0.45);
  }
  builder.addStroke(LAWN, 'pencil', 0.6, darkLeaf);
  builder.addStroke(getBox(13.5, 1, 19, 4.5), 'technical', 1.2);
  builder.addStencil('Dining table, 8 seats', [10.6, 19.2]);
  builder.addStencil('Potted plant', [12.3, 17.6], { color: darkLeaf });
}

function drawPlanting(builder: SheetBuilder): void {
  builder.addLayer('Planting');
  builder.addStroke([13, 15, 14.2, 15.4, 16.8, 15.1, 17.2, 13], 'watercolor', 8, water);
  for (const { name, x, y, scale, radius, color } of TREES) {
    builder.addStroke(getArc(x, y, radius / 2, 30, 540), 'watercolor', radius * 10, color);
    builder.addStroke(getArc(x, y, radius * 0.7, 0, 130), 'watercolor', radius * 4, color);
    builder.addStencil(name, [x, y], { scale, color: darkLeaf });
  }
  builder.addStroke([1, 7.2, 1.1, 12, 0.9, 16, 1, 20.6], 'watercolor', 13, lavender);
  for (let y = 7.5; y < 21; y += 1.3) {
    builder.addStencil('Shrub', [1, y], { degrees: y * 50, color: darkLeaf });
  }
  builder.addStroke([19.2, 10.6, 19, 13, 19.2, 16], 'watercolor', 11, leaf);
  for (let y = 10.8; y < 16.4; y += 1) {
    builder.addStencil('Ornamental grass', [19.1, y], { scale: 1.3, color: darkLeaf });
  }
}

function drawNotes(builder: SheetBuilder): void {
  builder.addLayer('Notes');
  builder.addDimension([0, -1, 20, -1]);
  builder.addDimension([-1, 22, -1, 0]);
  builder.addStencil('North arrow', [14.2, 20.6]);
  builder.addNote('Keep the old oak', [7, 6], {
    align: 'left',
    color: markup,
    font: 'bold',
    tip: [5, 4.4],
  });
}

/** A walled garden with a lawn, a pond and a studio. */
export function createGardenPlan(): Sheet {
  const builder = new SheetBuilder(100);
  drawSurfaces(builder);
  drawOutlines(builder);
  drawPlanting(builder);
  drawNotes(builder);
  return builder.buildSheet('Planting concept');
}
