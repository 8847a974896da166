import type { Primitive } from '@/types/primitives';

import {
  createDimension,
  createSketchFill,
  createSketchLabel,
  createSketchLine,
  createTree,
  createWalls,
  getArc,
  getRectangle,
} from './sketching';

const SAND = '#f6ebd0';
const SKY = '#dce9f2';
const TIMBER = '#ecd3b3';
const MARKUP = '#d13a2c';

/** An L-shaped house around a terrace. */
function createHouseArtwork(): Primitive[] {
  const furniture = [
    getRectangle(222, 250, 62, 300),
    getArc(253, 310, 17),
    getArc(253, 355, 17),
    getRectangle(234, 440, 38, 62),
    getArc(460, 380, 62),
    ...[getArc(460, 292, 19), getArc(548, 380, 19), getArc(460, 468, 19), getArc(372, 380, 19)],
    getRectangle(710, 245, 220, 85),
    [710, 268, 930, 268],
    [783, 268, 783, 330],
    [857, 268, 857, 330],
    getRectangle(765, 370, 110, 52),
    getRectangle(215, 790, 200, 160),
    getRectangle(227, 802, 38, 60),
    getRectangle(227, 878, 38, 60),
    [292, 790, 292, 950],
    [540, 680, 540, 765],
    getArc(540, 680, 85, 90, 90),
  ];
  const boards = [660, 705, 750, 795, 840].map((y) => [592, y, 1000, y]);
  const glazing = [
    getRectangle(380, 214, 240, 12),
    getRectangle(994, 330, 12, 170),
    getRectangle(660, 594, 260, 12),
    getRectangle(574, 790, 12, 150),
  ];
  return [
    createSketchFill(SAND, [[200, 220, 1000, 220, 1000, 600, 580, 600, 580, 680, 200, 680]]),
    createSketchFill(SKY, [getRectangle(200, 680, 380, 340)]),
    createSketchFill(TIMBER, [getRectangle(580, 600, 420, 285)], 0.6),
    ...boards.map((path) => createSketchLine(path, { color: '#a98556', widthMm: 0.16 })),
    ...[...furniture, ...glazing].map((path) => createSketchLine(path)),
    createWalls(
      [
        [380, 220, 200, 220, 200, 1020, 580, 1020, 580, 940],
        [580, 790, 580, 600, 660, 600],
        [920, 600, 1000, 600, 1000, 500],
        [1000, 330, 1000, 220, 620, 220],
      ],
      18,
    ),
    createWalls(
      [
        [200, 680, 455, 680],
        [540, 680, 580, 680],
      ],
      11,
    ),
    createSketchLabel('KITCHEN', 440, 570),
    createSketchLabel('LIVING', 820, 485),
    createSketchLabel('BEDROOM', 320, 745),
    ...createTree(985, 905, 112),
    ...createTree(815, 1020, 58),
    ...createDimension([200, 155, 1000, 155]),
    ...createDimension([135, 1020, 135, 220]),
    createSketchLine([640, 632, 790, 640, 940, 630], { color: MARKUP, pen: 'brush', widthMm: 0.9 }),
    createSketchLine([790, 642, 776, 680, 772, 712], { color: MARKUP }),
    createSketchLabel('Open to the garden', 790, 742, MARKUP),
  ];
}

function createGardenArtwork(): Primitive[] {
  const path = getArc(1250, 1250, 900, 170, 110);
  return [
    createSketchLine(path, { pen: 'marker', color: TIMBER, widthMm: 11 }),
    createSketchFill(SKY, [getArc(860, 880, 190)]),
    createSketchLine(getArc(860, 880, 190), { color: '#5b8db8', widthMm: 0.6 }),
    ...createTree(240, 270, 170),
    ...createTree(170, 640, 110),
    ...createTree(600, 190, 100),
    ...createTree(190, 980, 135),
  ];
}

function createElevationArtwork(): Primitive[] {
  const facade = [200, 900, 200, 500, 1020, 320, 1020, 900];
  const windows = [290, 530, 770].map((x) => getRectangle(x, 570, 170, 330));
  const lines = [facade, [130, 490, 1090, 280], [60, 900, 1140, 900], ...windows];
  return [
    createSketchFill(TIMBER, [facade]),
    createSketchFill(SKY, windows),
    ...lines.map((path) => createSketchLine(path, { widthMm: 0.8 })),
  ];
}

/** The app's illustrations, drawn with its own pens. */
export const ARTWORKS = {
  housePlan: createHouseArtwork,
  gardenPlan: createGardenArtwork,
  elevation: createElevationArtwork,
} as const;

export type ArtworkName = keyof typeof ARTWORKS;
