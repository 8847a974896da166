import { getArc } from '@/core/artwork/sketching';
import type { Sheet } from '@/types/document';

import { getBox, smoothPath } from './paths';
import { SAMPLE_COLORS } from './sampleColors';
import { SheetBuilder } from './SheetBuilder';

const { brick, timber, sky, water, leaf, darkLeaf, slate, markup } = SAMPLE_COLORS;

// The ground is at y = 0, so heights are negative.
const GABLE = [0, -2.7, 0, -3.4, 3, -6, 6, -3.4, 6, -2.7, 0, -2.7];
const LOFT_WINDOW = [2.1, -2.95, 2.1, -4.3, 3, -5.08, 3.9, -4.3, 3.9, -2.95, 2.1, -2.95];
const SASH_CENTERS = [1.1, 4.9];
const SASH_OPENINGS = SASH_CENTERS.map((x) => getBox(x - 0.45, -2.28, x + 0.45, -0.78));
const LEAN_TO_ROOF = [6, -3.2, 8.6, -2.4, 8.6, -2.25, 6, -3.05];

function drawWashes(builder: SheetBuilder): void {
  builder.addLayer('Washes');
  builder.addStroke(smoothPath([-0.4, -5.2, 0.4, -5.7, 1.6, -6.1]), 'watercolor', 18, sky);
  builder.addStroke(smoothPath([3.9, -6.5, 5.4, -6.7, 7.4, -6.5]), 'watercolor', 16, sky);
  builder.addStroke(getArc(8.9, -4.2, 0.8, 0, 560), 'watercolor', 30, leaf);
  builder.addStroke(getArc(8.8, -4.2, 1.35, 150, 290), 'watercolor', 16, leaf);
  builder.addStroke([-0.8, 0.22, 4, 0.26, 10.6, 0.2], 'watercolor', 8, leaf);
  const brickwork = getBox(0, -2.7, 6, 0);
  const openings = [...SASH_OPENINGS, getBox(2.2, -2.1, 3.8, 0)];
  builder.addFill(brickwork, brick, { hatch: 'brick', holes: openings });
  for (const opening of [...openings, LOFT_WINDOW]) builder.addFill(opening, water);
  builder.addFill(GABLE, timber, {
    hatch: 'timber',
    hatchAngleRadians: Math.PI / 2,
    holes: [LOFT_WINDOW],
  });
  builder.addFill([6, 0, 6, -3.05, 8.3, -2.34, 8.3, 0], sky);
  builder.addFill(LEAN_TO_ROOF, slate);
}

function drawBuilding(builder: SheetBuilder): void {
  builder.addLayer('Building');
  builder.addStroke([-1, 0, 10.8, 0], 'technical', 1.4);
  builder.addStroke([-0.35, -3.15, 3, -6.05, 6.35, -3.15], 'technical', 2.2);
  for (const path of [GABLE, LOFT_WINDOW, LEAN_TO_ROOF, getBox(0, -2.7, 6, 0)]) {
    builder.addStroke(path, 'technical', 0.6);
  }
  builder.addStroke([3, -2.95, 3, -5.08], 'technical', 0.5);
  builder.addStroke([2.1, -4.3, 3.9, -4.3], 'technical', 0.5);
  for (const x of [6.77, 7.53, 8.3]) {
    builder.addStroke([x, 0, x, -3.05 + (x - 6) * 0.31], 'technical', 0.6);
  }
  builder.addStandingStencil('French doors', [3, 0]);
  for (const x of SASH_CENTERS) {
    builder.addStandingStencil('Sash window', [x, -0.72]);
  }
}

function drawEntourage(builder: SheetBuilder): void {
  builder.addLayer('Entourage');
  builder.addStandingStencil('Tree, in winter', [8.9, 0], { scale: 0.8, color: darkLeaf });
  builder.addStandingStencil('Shrub, side', [0.1, 0], { scale: 0.8, color: darkLeaf });
  builder.addStandingStencil('Grass, side', [10.2, 0], { color: darkLeaf });
  builder.addStandingStencil('Woman walking', [6.5, 0]);
  builder.addStandingStencil('Child', [7.2, 0]);
}

function drawNotes(builder: SheetBuilder): void {
  builder.addLayer('Notes');
  builder.addDimension([0, 1, 6, 1]);
  builder.addDimension([6, 1, 8.3, 1]);
  builder.addDimension([-1.1, 0, -1.1, -6]);
  const style = { align: 'left', color: markup, font: 'bold', textSizeMm: 5 } as const;
  builder.addNote('Larch boards', [5.1, -5.55], { ...style, tip: [4.3, -4.1] });
}

/** The gable of a brick barn with a glazed lean-to. */
export function createElevation(): Sheet {
  const builder = new SheetBuilder(50);
  drawWashes(builder);
  drawBuilding(builder);
  drawEntourage(builder);
  drawNotes(builder);
  return builder.buildSheet('South elevation');
}
