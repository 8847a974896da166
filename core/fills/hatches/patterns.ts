import type { HatchKind } from '@/types/fills';

/** What a pattern draws in one cell, as polylines in fractions of the cell's width and height. */
type DrawCell = (random: () => number, row: number) => number[][];

interface HatchPattern {
  readonly label: string;
  /** The real width and height of a cell, in millimeters. */
  readonly metricCellMm: readonly [number, number];
  readonly imperialCellMm: readonly [number, number];
  /** Whether an unbroken line runs along the top of each row. */
  readonly hasRowLines?: boolean;
  readonly angleRadians?: number;
  /** Omitted by a pattern of row lines only. */
  readonly drawCell?: DrawCell;
}

/** An irregular closed polygon. */
function drawStone(
  random: () => number,
  x: number,
  y: number,
  radius: number,
  cornerCount: number,
): number[] {
  const turn = random() * 2 * Math.PI;
  const [cosine, sine] = [Math.cos(turn), Math.sin(turn)];
  const flattening = 0.65 + random() * 0.3;
  const corners = Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + random() * 0.3)) / cornerCount;
    const along = Math.cos(angle) * radius;
    const across = Math.sin(angle) * radius * flattening;
    return [x + along * cosine - across * sine, y + along * sine + across * cosine];
  });
  return [...corners.flat(), ...corners[0]];
}

function drawSpecks(random: () => number, length: number): number[][] {
  return Array.from({ length }, () => {
    const [x, y] = [random(), random()];
    return [x, y, x + 0.015, y + 0.01];
  });
}

const drawConcrete: DrawCell = (random) => [
  drawStone(random, 0.15 + random() * 0.7, 0.15 + random() * 0.7, 0.08 + random() * 0.09, 3),
  ...drawSpecks(random, 6),
];

const drawGravel: DrawCell = (random, row) => {
  const x = (row & 1) / 2 + random() * 0.2;
  const y = 0.4 + random() * 0.2;
  return [
    drawStone(random, x, y, 0.28 + random() * 0.2, 8),
    drawStone(random, x + 0.5, y + 0.33, 0.07 + random() * 0.09, 5),
  ];
};

/** A tuft of blades that fan out from the ground. */
const drawGrass: DrawCell = (random, row) => {
  const x = (row & 1) / 2 + random() * 0.5;
  const y = 0.45 + random() * 0.5;
  const blades = [-1.5, -0.5, 0.5, 1.5].map((spread) => {
    const height = 0.3 + random() * 0.14 - Math.abs(spread) * 0.1;
    const [rootX, lean] = [x + spread * 0.05, spread * 0.085];
    return [rootX, y, rootX + lean * 0.3, y - height * 0.55, rootX + lean, y - height];
  });
  return [...blades, ...drawSpecks(random, 2)];
};

/** A board with a staggered end joint and two lines of grain. */
const drawTimber: DrawCell = (random, row) => {
  const jointX = (((row * 0.382) % 1) + 1) % 1;
  const grainLines = [0.33, 0.67].map((y) => {
    const [startX, length] = [jointX + 0.05 + random() * 0.5, 0.15 + random() * 0.25];
    const phase = random() * 2 * Math.PI;
    return [0, 1, 2, 3, 4, 5].flatMap((step) => [
      startX + (length * step) / 5,
      y + 0.08 * Math.sin(phase + step),
    ]);
  });
  return [[jointX, 0, jointX, 1], ...grainLines];
};

export const HATCHES: Readonly<Record<HatchKind, HatchPattern>> = {
  diagonal: {
    label: 'Diagonal',
    metricCellMm: [100, 100],
    imperialCellMm: [101.6, 101.6],
    hasRowLines: true,
    angleRadians: -Math.PI / 4,
  },
  brick: {
    label: 'Brick',
    metricCellMm: [225, 75],
    imperialCellMm: [203.2, 203.2 / 3],
    hasRowLines: true,
    drawCell: (_, row) => [[(row & 1) / 2, 0, (row & 1) / 2, 1]],
  },
  concrete: {
    label: 'Concrete',
    metricCellMm: [300, 300],
    imperialCellMm: [300, 300],
    drawCell: drawConcrete,
  },
  timber: {
    label: 'Timber',
    metricCellMm: [1800, 150],
    imperialCellMm: [1828.8, 152.4],
    hasRowLines: true,
    drawCell: drawTimber,
  },
  tile: {
    label: 'Tile',
    metricCellMm: [300, 300],
    imperialCellMm: [304.8, 304.8],
    hasRowLines: true,
    drawCell: () => [[0, 0, 0, 1]],
  },
  grass: {
    label: 'Grass',
    metricCellMm: [400, 400],
    imperialCellMm: [400, 400],
    drawCell: drawGrass,
  },
  gravel: {
    label: 'Gravel',
    metricCellMm: [140, 140],
    imperialCellMm: [140, 140],
    drawCell: drawGravel,
  },
};

export const HATCH_KINDS = Object.keys(HATCHES) as HatchKind[];
