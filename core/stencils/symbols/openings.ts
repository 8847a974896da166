import {
  drawArrow,
  drawCircle,
  drawLine,
  drawRect,
  joinDrawings,
  mirrorDrawing,
  mirrorPath,
  repeatPath,
} from '@/core/stencils/shapes';
import type { Drawing, SymbolDefinition } from '@/core/stencils/SymbolDefinition';
import { drawWallMask } from '@/core/stencils/wallMask';

/** In plan, the wall's face is at y = 0. It has this thickness until it joins a measured wall. */
const WALL_THICKNESS = 200;

function drawMask(width: number): string {
  return drawWallMask({ x: 0, width, faceY: 0 }, WALL_THICKNESS);
}

function drawDoorway(width: number): Drawing {
  return { mask: [drawMask(width)], outline: [mirrorPath(drawRect(0, 0, 40, 100), width / 2)] };
}

function drawLeaf(length: number): Drawing {
  return {
    outline: [drawRect(40, -length, 40, length)],
    fine: [`M40 ${-length}a${length} ${length} 0 0 1 ${length} ${length}`],
  };
}

function defineSingleDoor(name: string, width: number): SymbolDefinition {
  return {
    name,
    size: [width, width + 20],
    keywords: 'swing hinged',
    draw: () => joinDrawings(drawDoorway(width), drawLeaf(width - 80)),
  };
}

function drawWindow(width: number, paneCount: number): Drawing {
  const pitch = (width - 50) / paneCount;
  return {
    mask: [drawMask(width)],
    outline: [
      repeatPath(drawRect(0, 60, 50, 80), paneCount + 1, pitch),
      mirrorPath('M0 0V200', width / 2),
    ],
    detail: [repeatPath(drawRect(50, 88, pitch - 50, 24), paneCount, pitch)],
    fine: [drawLine(0, 0, width, 0), drawLine(0, 200, width, 200)],
  };
}

export const OPENINGS: readonly SymbolDefinition[] = [
  defineSingleDoor('Single door', 900),
  defineSingleDoor('Narrow door', 762),
  {
    name: 'Double door',
    size: [1600, 860],
    keywords: 'french swing',
    draw: () => joinDrawings(drawDoorway(1600), mirrorDrawing(drawLeaf(760), 800)),
  },
  {
    name: 'Sliding door',
    size: [1800, 260],
    keywords: 'patio glazed',
    draw: () =>
      joinDrawings(drawDoorway(1800), {
        outline: [drawRect(40, 5, 890, 45), drawRect(870, 50, 890, 45)],
        fine: ['M40 100H870M930 0H1760', drawArrow(100, 250, -120, 750, -120)],
      }),
  },
  {
    name: 'Pocket door',
    size: [1700, 100],
    keywords: 'sliding',
    draw: () =>
      joinDrawings(drawDoorway(900), {
        outline: [drawRect(440, 30, 420, 40)],
        hidden: ['M900 20H1700V80H900'],
        fine: [drawArrow(80, 380, 50, 120, 50)],
      }),
  },
  {
    name: 'Bifold door',
    size: [1500, 370],
    keywords: 'folding closet',
    draw: () =>
      joinDrawings(drawDoorway(1500), {
        outline: [mirrorPath('M40 20L260 -270L480 20L452 41L260 -212L68 41ZM260 -270V-212', 750)],
        hidden: ['M40 60H1460'],
      }),
  },
  { name: 'Window', size: [1200, 200], keywords: 'fixed glazing', draw: () => drawWindow(1200, 1) },
  {
    name: 'Triple window',
    size: [2400, 200],
    keywords: 'glazing',
    draw: () => drawWindow(2400, 3),
  },
  {
    name: 'Casement window',
    size: [1200, 690],
    draw: () =>
      joinDrawings(
        drawWindow(1200, 2),
        mirrorDrawing({ detail: ['M50 140V690'], fine: ['M50 690A550 550 0 0 0 600 140'] }, 600),
      ),
  },
  {
    name: 'Panel door',
    view: 'elevation',
    size: [1000, 2100],
    draw: () => ({
      outline: [drawRect(0, 0, 1000, 2100)],
      detail: [
        'M70 2100V70H930V2100',
        mirrorPath(drawRect(190, 200, 260, 850) + drawRect(190, 1250, 260, 630), 500),
        drawCircle(865, 1130, 28),
        drawRect(750, 1120, 115, 20, 10),
      ],
      fine: [
        mirrorPath(
          `M0 0L70 70${drawRect(225, 235, 190, 780)}${drawRect(225, 1285, 190, 560)}`,
          500,
        ),
      ],
    }),
  },
  {
    name: 'French doors',
    view: 'elevation',
    size: [1600, 2100],
    keywords: 'glazed double',
    draw: () => ({
      tint: [mirrorPath(drawRect(160, 170, 540, 1700), 800)],
      outline: [drawRect(0, 0, 1600, 2100)],
      detail: [
        'M60 2100V60H1540V2100M800 60V2100',
        mirrorPath(drawRect(160, 170, 540, 1700) + drawRect(740, 980, 22, 180, 11), 800),
      ],
      fine: [mirrorPath(`M430 170V1870${repeatPath('M160 510H700', 4, 0, 340)}`, 800)],
    }),
  },
  {
    name: 'Side-hung window',
    view: 'elevation',
    size: [1300, 1250],
    keywords: 'casement',
    draw: () => ({
      tint: [mirrorPath(drawRect(100, 100, 450, 1000), 600)],
      outline: [drawRect(0, 0, 1200, 1200), drawRect(-50, 1200, 1300, 50)],
      detail: [mirrorPath(drawRect(50, 50, 550, 1100) + drawRect(100, 100, 450, 1000), 600)],
      hidden: [mirrorPath('M550 100L100 600L550 1100', 600)],
    }),
  },
  {
    name: 'Sash window',
    view: 'elevation',
    size: [1000, 1560],
    keywords: 'double hung',
    draw: () => ({
      tint: [repeatPath(drawRect(100, 100, 700, 625), 2, 0, 675)],
      outline: [drawRect(0, 0, 900, 1500), drawRect(-50, 1500, 1000, 60)],
      detail: [drawRect(55, 55, 790, 1390), repeatPath(drawRect(100, 100, 700, 625), 2, 0, 675)],
      fine: [repeatPath('M333 100V725M567 100V725M100 412H800', 2, 0, 675)],
    }),
  },
];
