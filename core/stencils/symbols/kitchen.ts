import {
  drawCircle,
  drawRect,
  joinDrawings,
  mirrorPath,
  moveDrawing,
  movePath,
  radiatePath,
  repeatPath,
} from '@/core/stencils/shapes';
import type { Drawing, SymbolDefinition } from '@/core/stencils/SymbolDefinition';

function drawBowl(x: number, width: number): Drawing {
  const centerX = x + width / 2;
  return {
    detail: [drawRect(x, 90, width, 375, 55), drawCircle(centerX, 290, 42)],
    fine: [drawCircle(centerX, 290, 18)],
  };
}

function drawTap(x: number): Drawing {
  return {
    detail: [drawCircle(x, 45, 24), `M${x - 12} 66V195a12 12 0 0 0 24 0V66M${x + 24} 45h55`],
  };
}

function drawBurner(x: number, y: number, radius: number): Drawing {
  const supports = radiatePath(`M${radius * 0.5} 0H${radius * 1.2}`, 4);
  return {
    solid: [drawCircle(x, y, radius * 0.32)],
    detail: [drawCircle(x, y, radius), movePath(supports, x, y)],
  };
}

export const KITCHEN: readonly SymbolDefinition[] = [
  {
    name: 'Cooktop',
    size: [600, 520],
    keywords: 'hob stove gas',
    draw: () =>
      joinDrawings(
        {
          outline: [drawRect(0, 0, 600, 520, 18)],
          fine: [repeatPath(drawCircle(195, 478, 17), 4, 70)],
        },
        drawBurner(155, 130, 85),
        drawBurner(445, 130, 65),
        drawBurner(155, 345, 60),
        drawBurner(445, 335, 80),
      ),
  },
  {
    name: 'Range',
    size: [900, 650],
    keywords: 'cooker stove oven',
    draw: () =>
      joinDrawings(
        {
          outline: [drawRect(0, 0, 900, 600)],
          detail: ['M0 50H900M0 530H900M90 600V630M810 600V630', drawRect(50, 630, 800, 20, 10)],
          fine: [repeatPath(drawCircle(200, 565, 17), 6, 100)],
        },
        drawBurner(450, 290, 110),
        ...[160, 740].flatMap((x) => [drawBurner(x, 175, 72), drawBurner(x, 405, 72)]),
      ),
  },
  {
    name: 'Sink with drainer',
    size: [950, 500],
    draw: () =>
      joinDrawings(drawBowl(40, 420), drawTap(250), {
        outline: [drawRect(0, 0, 950, 500, 25)],
        fine: [drawRect(500, 90, 410, 375, 40), repeatPath('M545 150H865', 6, 0, 51)],
      }),
  },
  {
    name: 'Double sink',
    size: [840, 500],
    draw: () =>
      joinDrawings(drawBowl(40, 360), drawBowl(440, 360), drawTap(420), {
        outline: [drawRect(0, 0, 840, 500, 25)],
      }),
  },
  {
    name: 'Refrigerator',
    size: [900, 750],
    keywords: 'fridge freezer',
    draw: () => ({
      outline: [drawRect(0, 0, 900, 630), mirrorPath('M0 640H445V705H30Q0 705 0 675Z', 450)],
      detail: [mirrorPath('M375 705V750H405V705', 450)],
      fine: [movePath(radiatePath('M0 0V-130M-35 -115L0 -80L35 -115', 6), 450, 315)],
    }),
  },
  {
    name: 'Dishwasher',
    size: [600, 600],
    draw: () => ({
      outline: [drawRect(0, 0, 600, 600)],
      detail: ['M0 560H600'],
      fine: [
        'M0 0L215 200M600 0L385 200M0 560L215 360M600 560L385 360',
        drawCircle(300, 280, 117),
        drawCircle(300, 280, 70),
      ],
    }),
  },
  {
    name: 'Washing machine',
    size: [600, 600],
    keywords: 'laundry washer dryer',
    draw: () => ({
      outline: [drawRect(0, 0, 600, 600, 20)],
      detail: ['M0 510H600', drawCircle(300, 260, 195)],
      fine: [drawCircle(300, 260, 150), drawCircle(500, 555, 22), drawRect(50, 535, 160, 40, 8)],
    }),
  },
  {
    name: 'Base and wall unit',
    size: [1200, 620],
    keywords: 'cabinet counter worktop',
    draw: () => ({
      outline: [drawRect(0, 0, 1200, 620)],
      hidden: ['M0 330H1200M600 0V330'],
      fine: ['M0 590H1200'],
    }),
  },
  {
    name: 'Island with stools',
    size: [2200, 1300],
    keywords: 'counter breakfast bar',
    draw: () =>
      joinDrawings(moveDrawing(joinDrawings(drawBowl(0, 500), drawTap(250)), 900, 560, 180), {
        outline: [drawRect(0, 0, 2200, 1000, 20)],
        hidden: ['M30 700H2170'],
        detail: [repeatPath('M294 1000A190 190 0 1 0 606 1000', 3, 650)],
        fine: [repeatPath('M348 1000A150 150 0 1 0 552 1000', 3, 650)],
      }),
  },
  {
    name: 'Base units, front',
    view: 'elevation',
    size: [1200, 900],
    keywords: 'cabinet drawers counter',
    draw: () => ({
      outline: [drawRect(0, 0, 1200, 35), drawRect(0, 35, 1200, 765)],
      detail: [
        'M600 35V800M600 215H1200M600 505H1200M30 800V900H1170V800',
        drawRect(530, 100, 14, 170, 7),
        ...[110, 280, 570].map((y) => drawRect(800, y, 200, 14, 7)),
      ],
      hidden: ['M600 35L0 417L600 800'],
    }),
  },
  {
    name: 'Range, front',
    view: 'elevation',
    size: [760, 920],
    keywords: 'cooker stove oven',
    draw: () => ({
      tint: [drawRect(120, 300, 520, 320, 25)],
      outline: [drawRect(0, 25, 760, 835, 8)],
      detail: [
        'M0 150H760M0 720H760M30 860V920H730V860',
        drawRect(120, 300, 520, 320, 25),
        drawRect(70, 195, 620, 22, 11),
        repeatPath(drawCircle(120, 88, 26), 5, 130),
        mirrorPath('M70 25V0H310V25', 380),
      ],
      fine: ['M280 770H480'],
    }),
  },
  {
    name: 'Refrigerator, front',
    view: 'elevation',
    size: [900, 1800],
    keywords: 'fridge freezer',
    draw: () => ({
      outline: [drawRect(0, 0, 900, 1750, 20)],
      detail: [
        'M450 0V1150M0 1150H900M30 1750V1800H870V1750',
        mirrorPath(drawRect(385, 430, 24, 600, 12), 450),
        drawRect(130, 1230, 640, 24, 12),
      ],
      fine: [drawRect(100, 560, 200, 320, 15), 'M100 640H300'],
    }),
  },
];
