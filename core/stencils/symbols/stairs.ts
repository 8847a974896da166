import {
  drawArrow,
  drawCircle,
  drawRect,
  mirrorPath,
  movePath,
  repeatPath,
} from '@/core/stencils/shapes';
import type { SymbolDefinition } from '@/core/stencils/SymbolDefinition';

// An arrow starts at a dot on the lowest riser, and points up the flight.

const GOING = 250;
const RISE = 180;

export const STAIRS: readonly SymbolDefinition[] = [
  {
    name: 'U-shaped stair',
    size: [2100, 2750],
    keywords: 'dogleg switchback half landing',
    draw: () => ({
      solid: [drawCircle(500, 2700, 45)],
      outline: [drawRect(0, 0, 2100, 2750), 'M1000 2750V1000H1100V2750'],
      detail: [mirrorPath(repeatPath('M0 1000H1000', 7, 0, GOING), 1050)],
      fine: ['M950 2750V950H1150V2750', drawArrow(160, 500, 2700, 500, 500, 1600, 500, 1600, 2730)],
    }),
  },
  {
    name: 'Straight stair',
    size: [1000, 3500],
    keywords: 'flight steps',
    draw: () => ({
      solid: [drawCircle(500, 3450, 45)],
      outline: [drawRect(0, 0, 1000, 3500)],
      detail: [repeatPath('M50 250H950', 13, 0, GOING)],
      fine: [mirrorPath('M50 0V3500', 500), drawArrow(160, 500, 3450, 500, 20)],
    }),
  },
  {
    name: 'Stair with cut line',
    size: [1000, 3500],
    keywords: 'flight steps break ground floor',
    draw: () => ({
      solid: [drawCircle(500, 3450, 45)],
      outline: ['M0 1720V3500H1000V1280', 'M0 1720L420 1535L430 1400L570 1600L580 1465L1000 1280'],
      detail: [repeatPath('M0 1750H1000', 7, 0, GOING)],
      hidden: ['M0 1720V0H1000V1280', repeatPath('M0 250H1000', 5, 0, GOING)],
      fine: [drawArrow(160, 500, 3450, 500, 1770)],
    }),
  },
  {
    name: 'L-shaped stair',
    size: [2250, 3000],
    keywords: 'quarter landing',
    draw: () => ({
      solid: [drawCircle(500, 2950, 45)],
      outline: ['M0 0H2250V1000H1000V3000H0Z'],
      detail: [repeatPath('M0 1000H1000', 8, 0, GOING), repeatPath('M1000 0V1000', 5, GOING)],
      fine: ['M950 3000V950H2250', drawArrow(160, 500, 2950, 500, 500, 2230, 500)],
    }),
  },
  {
    name: 'Winder stair',
    size: [1900, 2900],
    keywords: 'quarter turn',
    draw: () => ({
      solid: [drawCircle(450, 2850, 45), drawRect(855, 855, 90, 90)],
      outline: ['M0 0H1900V900H900V2900H0Z'],
      detail: [
        repeatPath('M0 900H900', 8, 0, GOING),
        repeatPath('M900 0V900', 4, GOING),
        'M0 380L900 900L380 0',
      ],
      fine: ['M450 2850V900A450 450 0 0 1 900 450', drawArrow(160, 900, 450, 1880, 450)],
    }),
  },
  {
    name: 'Spiral stair',
    size: [1800, 1800],
    keywords: 'helical',
    draw: () => ({
      solid: [drawCircle(0, 0, 70), drawCircle(0, 540, 35)],
      outline: [drawCircle(0, 0, 900)],
      detail: Array.from({ length: 13 }, (_, index) => movePath('M0 70V900', 0, 0, index * 22.5)),
      fine: [
        'M0 850A850 850 0 1 1 850 0',
        'M0 540A540 540 0 1 1 540 0',
        'M470 -130L540 0L580 -140',
      ],
    }),
  },
  {
    name: 'Ramp',
    size: [1200, 3600],
    keywords: 'accessible slope',
    draw: () => ({
      outline: [drawRect(0, 0, 1200, 3600)],
      detail: [mirrorPath('M60 0V3600', 600)],
      fine: ['M60 3600L600 0L1140 3600'],
    }),
  },
  {
    name: 'Elevator',
    size: [1700, 1900],
    keywords: 'lift',
    draw: () => ({
      heavy: ['M400 1900H0V0H1700V1900H1300'],
      outline: [drawRect(300, 330, 1100, 1400)],
      detail: [
        drawRect(450, 90, 800, 140),
        mirrorPath(drawRect(400, 1770, 450, 40) + drawRect(400, 1850, 450, 40), 850),
      ],
      fine: ['M300 330L1400 1730M1400 330L300 1730'],
    }),
  },
  {
    name: 'Stair, side',
    view: 'elevation',
    size: [3750, 3600],
    keywords: 'section flight handrail',
    draw: () => {
      const profile = `M0 0${`v${-RISE}h${GOING}`.repeat(15)}v250h-120L300 0z`;
      return {
        tint: [profile],
        outline: [profile],
        detail: ['M0 -1080L3500 -3600H3750v45H3515L0 -1025z'],
        fine: [
          repeatPath('M60 -180V-1068M185 -180V-1158', 14, GOING, -RISE),
          'M3560 -2700V-3555M3685 -2700V-3555',
        ],
      };
    },
  },
];
