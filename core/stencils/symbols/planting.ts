import { offsetPoint } from '@/core/geometry/points';
import { createRandom } from '@/utils/createRandom';

import {
  drawBranches,
  drawFrond,
  drawLeafClumps,
  drawScallops,
  getJitter,
  getRingPoints,
} from '@/core/stencils/foliage';
import {
  drawCircle,
  drawLine,
  stretchDrawing,
  mirrorPath,
  movePath,
  radiatePath,
} from '@/core/stencils/shapes';
import type { Drawing, SymbolDefinition } from '@/core/stencils/SymbolDefinition';

type Random = () => number;

/** A plant is drawn at any size from a fixed seed, and then fitted to its spread and height. */
function definePlant(
  plant: Omit<SymbolDefinition, 'draw'>,
  draw: (random: Random) => Drawing,
): SymbolDefinition {
  return { ...plant, draw: () => stretchDrawing(draw(createRandom(plant.size[0])), ...plant.size) };
}

function drawLimbs(random: Random, count: number, depth: number, length: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const angleRadians = ((index + getJitter(random, 0.15)) / count) * 2 * Math.PI;
    return drawBranches(random, { start: { x: 0, y: 0 }, angleRadians, length, width: 42, depth });
  });
}

function drawCanopy(random: Random, count: number, lobeDepth: number): Drawing {
  const edge = drawScallops(getRingPoints(random, { count, radius: 1000, lobeDepth }), 0.5);
  return { tint: [edge], outline: [edge] };
}

/** Lines from near the origin, fanned over `spreadDegrees` about straight up. */
function drawBlades(random: Random, count: number, spreadDegrees: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const degrees = spreadDegrees * ((index + random()) / count - 0.5);
    const length = 850 + getJitter(random, 200);
    const bend = spreadDegrees === 360 ? getJitter(random, 160) : degrees * 7;
    return movePath(`M0 -40Q0 ${-length * 0.7} ${bend} ${-length}`, 0, 0, degrees);
  });
}

function drawConiferSide(random: Random): Drawing {
  const tierCount = 13;
  const drawSide = (side: number): { x: number; y: number }[] =>
    Array.from({ length: tierCount }, (_, index) => {
      const reach = side * (index + 1) * (75 + getJitter(random, 9));
      const y = (index + 1) * 230 + getJitter(random, 40);
      return [
        { x: reach, y },
        { x: reach * 0.58, y: y + 15 },
      ];
    }).flat();
  const points = [{ x: 0, y: -120 }, ...drawSide(1), ...drawSide(-1).reverse()];
  const edge = drawScallops(points, -0.13);
  const boughs = Array.from({ length: 10 }, (_, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    return `M${side * index * 8} ${600 + index * 230}q${side * (30 + index * 10)} 130 ${side * (80 + index * 30)} 170`;
  });
  return { tint: [edge], detail: [edge], fine: boughs, solid: ['M-42 2880H42L60 3400H-60Z'] };
}

export const PLANTING: readonly SymbolDefinition[] = [
  definePlant({ name: 'Deciduous tree', size: [6000, 6000], keywords: 'canopy' }, (random) => ({
    ...drawCanopy(random, 58, 0.12),
    solid: [drawCircle(0, 0, 45), ...drawLimbs(random, 5, 3, 290)],
  })),
  definePlant(
    { name: 'Large tree', size: [10000, 10000], keywords: 'oak canopy shade' },
    (random) => ({
      ...drawCanopy(random, 84, 0.16),
      fine: [drawLeafClumps(random, 26, 690)],
      solid: [drawCircle(0, 0, 40)],
    }),
  ),
  definePlant(
    { name: 'Branching tree', size: [5000, 5000], keywords: 'winter bare' },
    (random) => ({
      fine: [drawCircle(0, 0, 1000)],
      solid: [drawCircle(0, 0, 45), ...drawLimbs(random, 7, 4, 292)],
    }),
  ),
  definePlant({ name: 'Proposed tree', size: [4000, 4000], keywords: 'new street' }, () => ({
    tint: [drawCircle(0, 0, 1000)],
    outline: [drawCircle(0, 0, 1000), radiatePath('M0 0H90', 4)],
    fine: [drawCircle(12, 15, 950)],
  })),
  definePlant(
    { name: 'Conifer', size: [4000, 4000], keywords: 'tree pine evergreen' },
    (random) => {
      const tips = getRingPoints(random, { count: 30, radius: 1000, lobeDepth: 0.05 });
      const edge = drawScallops(tips, -1.1);
      const needles = tips.map(({ x, y }, index) => {
        const start = index % 2 === 0 ? 0.1 : 0.4;
        return drawLine(x * start, y * start, x * 0.85, y * 0.85);
      });
      return { tint: [edge], detail: [edge], fine: needles, solid: [drawCircle(0, 0, 45)] };
    },
  ),
  definePlant({ name: 'Palm', size: [4500, 4500], keywords: 'tree tropical' }, (random) => ({
    solid: [drawCircle(0, 0, 50)],
    detail: Array.from({ length: 9 }, (_, index) => {
      const frond = drawFrond({ x: 500, y: -120 }, { x: 950 + getJitter(random, 90), y: 40 }, 170);
      return movePath(frond, 0, 0, index * 40 + getJitter(random, 6));
    }),
  })),
  definePlant({ name: 'Shrub', size: [1200, 1200], keywords: 'bush' }, (random) => ({
    ...drawCanopy(random, 24, 0.14),
    fine: [drawLeafClumps(random, 7, 560), radiatePath('M0 0H70', 4)],
  })),
  definePlant({ name: 'Hedge', size: [3000, 700], keywords: 'shrub bush' }, (random) => {
    const top = Array.from({ length: 20 }, (_, index) => ({
      x: index * 150 + getJitter(random, 45),
      y: -280 + getJitter(random, 45),
    }));
    const half = [...top, { x: 2960, y: -110 }, { x: 2970, y: 100 }];
    const edge = drawScallops([...half, ...half.map(({ x, y }) => ({ x: 2850 - x, y: -y }))], 0.5);
    const clumps = [250, 850, 1450, 2050, 2600].map((x) =>
      movePath(drawLeafClumps(random, 3, 190), x, 0),
    );
    return { tint: [edge], outline: [edge], fine: clumps };
  }),
  definePlant({ name: 'Ornamental grass', size: [800, 800], keywords: 'perennial' }, (random) => ({
    fine: drawBlades(random, 44, 360),
  })),
  definePlant({ name: 'Potted plant', size: [700, 700], keywords: 'indoor houseplant' }, () => ({
    tint: [radiatePath('M60 0Q520 -330 1000 0Q520 250 60 0', 7)],
    detail: [radiatePath('M60 0Q520 -330 1000 0Q520 250 60 0', 7)],
    fine: [radiatePath('M60 0Q500 -60 850 -10M526 167A552 552 0 0 1 464 299', 7)],
  })),
  definePlant(
    { name: 'Tree, in leaf', view: 'elevation', size: [6500, 8000], keywords: 'deciduous' },
    (random) => {
      const center = { x: 0, y: -1450 };
      const edge = drawScallops(
        getRingPoints(random, { count: 76, radius: 1050, lobeDepth: 0.12, center }),
        0.5,
      );
      const trunk = drawBranches(random, {
        start: { x: 0, y: 0 },
        angleRadians: -Math.PI / 2,
        length: 590,
        width: 105,
        depth: 4,
      });
      return {
        tint: [edge],
        detail: [edge],
        fine: [drawLeafClumps(random, 18, 690, center)],
        solid: [trunk],
      };
    },
  ),
  definePlant(
    { name: 'Tree, in winter', view: 'elevation', size: [6000, 7500], keywords: 'bare deciduous' },
    (random) => {
      const fork = { x: 0, y: -600 };
      const limbs = [-0.62, -0.05, 0.55].map((turn) =>
        drawBranches(random, {
          start: offsetPoint(fork, Math.PI / 2, Math.abs(turn) * 150),
          angleRadians: turn - Math.PI / 2,
          length: 500 - Math.abs(turn) * 150,
          width: 62,
          depth: 5,
        }),
      );
      return { solid: ['M70 0L-70 0L-46 -110L-38 -620L30 -620L48 -110z', ...limbs] };
    },
  ),
  definePlant(
    { name: 'Conifer, side', view: 'elevation', size: [4200, 9000], keywords: 'tree pine fir' },
    drawConiferSide,
  ),
  definePlant(
    { name: 'Palm, side', view: 'elevation', size: [4500, 7000], keywords: 'tree tropical' },
    (random) => ({
      solid: ['M-22 0Q-110 1100 -10 2300H110Q-30 1100 22 0Z'],
      detail: [-1, 1].flatMap((side) =>
        [
          [80, -500, 280, -740],
          [330, -560, 720, -470],
          [480, -360, 920, -30],
          [480, -120, 740, 400],
          [260, 0, 380, 560],
        ].map(([controlX, controlY, x, y]) =>
          drawFrond(
            { x: side * controlX, y: controlY },
            { x: side * x, y: y + getJitter(random, 70) },
            150,
          ),
        ),
      ),
    }),
  ),
  definePlant(
    { name: 'Shrub, side', view: 'elevation', size: [1500, 1000], keywords: 'bush' },
    (random) => {
      const ring = getRingPoints(random, { count: 44, radius: 1000, lobeDepth: 0.14 });
      const dome = [...ring.slice(19), ...ring.slice(0, 4)].map(({ x, y }, index, all) => ({
        x,
        y: index % (all.length - 1) === 0 ? 430 : y,
      }));
      const edge = `${drawScallops(dome, 0.45, false)}z`;
      return {
        tint: [edge],
        detail: [edge],
        fine: [
          drawLeafClumps(random, 9, 480, { x: 0, y: -200 }),
          mirrorPath('M20 430Q40 300 150 220'),
        ],
      };
    },
  ),
  definePlant(
    { name: 'Grass, side', view: 'elevation', size: [1000, 800], keywords: 'ornamental' },
    (random) => ({
      fine: drawBlades(random, 30, 75),
    }),
  ),
];
