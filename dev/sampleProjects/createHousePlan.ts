import { getArc } from '@/core/artwork/sketching';
import type { Sheet } from '@/types/document';

import { getBox, smoothPath } from './paths';
import { SAMPLE_COLORS } from './sampleColors';
import { SheetBuilder } from './SheetBuilder';

const { sand, sky, timber, leaf, darkLeaf, blossom, markup, slate } = SAMPLE_COLORS;
const OUTER_WALL = 0.2;
const PARTITION = 0.1;

function drawFinishes(builder: SheetBuilder): void {
  builder.addLayer('Finishes');
  builder.addFill([0, 0, 9.6, 0, 9.6, 4.8, 4.8, 4.8, 4.8, 6.2, 2.3, 6.2, 2.3, 4, 0, 4], sand);
  builder.addFill(getBox(0, 4.1, 2.2, 6.2), sky, { hatch: 'tile' });
  builder.addFill(getBox(0, 6.3, 4.8, 9.6), sky);
  builder.addFill(getBox(5, 5, 9.8, 7.9), timber, { hatch: 'timber' });
  builder.addFill(getBox(6.9, 1.2, 8.5, 3.4), SAMPLE_COLORS.brick, { opacity: 0.6 });
}

function drawWalls(builder: SheetBuilder): void {
  builder.addLayer('Walls');
  const corners = [0, 0, 9.6, 0, 9.6, 4.8, 4.8, 4.8, 4.8, 9.6, 0, 9.6, 0, 0];
  builder.addRoom('Ground floor', corners, OUTER_WALL);
  builder.addLine([0, 4.05, 2.25, 4.05, 2.25, 6.25], 2);
  builder.addLine([0, 6.25, 4.8, 6.25], 2);
  builder.addOpening('Window', [1.9, 0], 180, OUTER_WALL);
  builder.addOpening('Triple window', [5.2, 0], 180, OUTER_WALL);
  builder.addOpening('Triple window', [9.6, 2.3], 270, OUTER_WALL);
  builder.addOpening('Triple window', [2.4, 9.6], 0, OUTER_WALL);
  builder.addOpening('Window', [0, 5.15], 90, OUTER_WALL);
  builder.addOpening('Window', [4.8, 8.7], 270, OUTER_WALL);
  builder.addOpening('Sliding door', [8.4, 4.8], 0, OUTER_WALL);
  builder.addOpening('Single door', [0, 3.35], 90, OUTER_WALL);
  builder.addOpening('Narrow door', [2.2, 5.65], 270, PARTITION);
  builder.addOpening('Single door', [3.4, 6.3], 180, PARTITION);
}

function drawFurniture(builder: SheetBuilder): void {
  builder.addLayer('Furniture');
  builder.addLine([0.6, 1.9, 0.6, 0.6, 3.3, 0.6, 3.3, 0], 0.25);
  builder.addStencil('Sink with drainer', [1.9, 0.3]);
  builder.addStencil('Cooktop', [0.3, 1.2], { degrees: 270 });
  builder.addStencil('Refrigerator', [0.38, 2.35], { degrees: 270 });
  builder.addStencil('Dining table, 6 seats', [5, 2], { degrees: 90 });
  builder.addStencil('Sofa, 3 seats', [8.95, 2.3], { degrees: 90 });
  builder.addStencil('Coffee table', [7.75, 2.3], { degrees: 90 });
  builder.addStencil('Armchair', [7.4, 0.75], { degrees: 345 });
  builder.addStencil('Potted plant', [9.1, 0.5], { color: darkLeaf });
  builder.addStencil('Bathtub', [0.4, 5.15], { degrees: 90 });
  builder.addStencil('Toilet', [1.15, 4.45]);
  builder.addStencil('Basin', [1.82, 4.33]);
  builder.addStencil('Double bed', [1.05, 8], { degrees: 270 });
  builder.addStencil('Bedside table', [0.22, 6.95], { degrees: 270 });
  builder.addStencil('Bedside table', [0.22, 9.05], { degrees: 270 });
  builder.addStencil('Round table, 4 seats', [6.7, 6.5], { degrees: 20 });
}

function drawPlanting(builder: SheetBuilder): void {
  builder.addLayer('Planting');
  builder.addStroke(getArc(9.2, 8.9, 0.62, 20, 560), 'watercolor', 26, leaf);
  builder.addStencil('Deciduous tree', [9.15, 8.85], { scale: 0.44, color: darkLeaf });
  builder.addStroke(smoothPath([5.8, 8.6, 6.3, 8.8, 6.8, 8.5, 7.4, 8.7]), 'watercolor', 17, leaf);
  builder.addStroke(smoothPath([6, 9.4, 6.6, 9.5, 7.3, 9.4]), 'watercolor', 12, blossom);
  builder.addStencil('Shrub', [6, 8.65], { scale: 0.85, color: darkLeaf });
  builder.addStencil('Shrub', [7.1, 8.6], { scale: 0.75, degrees: 70, color: darkLeaf });
  for (const x of [6.1, 6.7, 7.3]) {
    builder.addStencil('Ornamental grass', [x, 9.45], { scale: 0.75, color: darkLeaf });
  }
}

function drawNotes(builder: SheetBuilder): void {
  builder.addLayer('Notes');
  builder.addNote('KITCHEN', [1.9, 1.35], { color: slate, font: 'bold' });
  builder.addNote('LIVING', [7.2, 3.8], { color: slate, font: 'bold' });
  builder.addNote('BEDROOM', [3.2, 8.4], { color: slate, font: 'bold' });
  const loop = [7.6, 4.5, 9, 4.2, 9.9, 4.8, 9.2, 5.5, 7.6, 5.5, 7.1, 4.9, 7.9, 4.35, 9.1, 4.45];
  builder.addStroke(smoothPath(loop), 'fountain', 1.1, markup);
  builder.addNote('Widen to\n2.40 m', [8.85, 6.4], { color: markup, font: 'bold', textSizeMm: 5 });
  builder.addStroke(smoothPath([8.8, 6.1, 8.85, 5.8, 8.7, 5.5]), 'fountain', 0.9, markup);
}

/** An L-shaped house around a timber terrace. */
export function createHousePlan(): Sheet {
  const builder = new SheetBuilder(50);
  drawFinishes(builder);
  drawWalls(builder);
  drawFurniture(builder);
  drawPlanting(builder);
  drawNotes(builder);
  return builder.buildSheet('Ground floor');
}
