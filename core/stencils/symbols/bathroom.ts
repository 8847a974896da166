import {
  drawCircle,
  drawEllipse,
  drawRect,
  joinDrawings,
  mirrorPath,
  moveDrawing,
} from '@/core/stencils/shapes';
import type { Drawing, SymbolDefinition } from '@/core/stencils/SymbolDefinition';

/** The pan of a toilet or a bidet, with its back at y = 0. */
const PAN_OUTLINE =
  'M-150 0C-175 60 -185 150 -185 240C-185 410 -105 520 0 520S185 410 185 240C185 150 175 60 150 0';
const PAN_OPENING =
  'M0 115C-85 115 -120 170 -120 255C-120 370 -70 455 0 455S120 370 120 255C120 170 85 115 0 115Z';

/** Centered on x = 0, with the wall at y = 0. */
const BASIN_BOWL: Drawing = {
  detail: [drawEllipse(0, 265, 215, 145), drawRect(-16, 40, 32, 140, 16), drawCircle(0, 265, 22)],
  fine: [mirrorPath(drawCircle(85, 62, 22))],
};

function drawShower(width: number, depth: number): Drawing {
  const [x, y] = [width / 2, depth / 2];
  const slopes = `M50 50L${x - 36} ${y - 30}M50 ${depth - 50}L${x - 36} ${y + 30}`;
  return {
    outline: [drawRect(0, 0, width, depth)],
    detail: [drawRect(40, 40, width - 80, depth - 80, 35), drawCircle(x, y, 47)],
    fine: [mirrorPath(slopes, x), drawCircle(x, y, 22)],
  };
}

export const BATHROOM: readonly SymbolDefinition[] = [
  {
    name: 'Bathtub',
    size: [1700, 750],
    keywords: 'bath tub',
    draw: () => ({
      outline: [drawRect(0, 0, 1700, 750, 15)],
      detail: [
        'M230 70H1320C1520 70 1630 210 1630 375S1520 680 1320 680H230Q120 680 120 570V180Q120 70 230 70Z',
        drawCircle(310, 375, 30),
        drawRect(40, 358, 150, 34, 17),
      ],
      fine: [
        'M270 140H1180C1340 140 1420 250 1420 375S1340 610 1180 610H270Q200 610 200 540V210Q200 140 270 140Z',
        drawCircle(62, 280, 24),
        drawCircle(62, 470, 24),
      ],
    }),
  },
  {
    name: 'Freestanding bath',
    size: [1700, 800],
    keywords: 'bathtub tub',
    draw: () => ({
      outline: [mirrorPath('M0 -400C560 -400 850 -280 850 0S560 400 0 400')],
      detail: [mirrorPath('M0 -360C535 -360 808 -255 808 0S535 360 0 360'), drawCircle(0, 0, 30)],
      fine: [mirrorPath('M0 -250C380 -250 570 -180 570 0S380 250 0 250')],
    }),
  },
  {
    name: 'Toilet',
    size: [420, 700],
    keywords: 'wc lavatory',
    draw: () =>
      joinDrawings(
        { outline: [drawRect(-210, -180, 420, 180, 30), PAN_OUTLINE], detail: [PAN_OPENING] },
        { fine: [drawCircle(0, -90, 26), 'M-167 60H167'] },
      ),
  },
  {
    name: 'Wall-hung toilet',
    size: [370, 520],
    keywords: 'wc lavatory',
    draw: () => ({
      outline: [`${PAN_OUTLINE}Z`],
      detail: [PAN_OPENING],
      fine: ['M-167 60H167', drawEllipse(0, 240, 48, 62)],
    }),
  },
  {
    name: 'Bidet',
    size: [370, 520],
    draw: () => ({
      outline: [`${PAN_OUTLINE}Z`],
      detail: [PAN_OPENING, drawRect(-14, 40, 28, 105, 14)],
      fine: [drawCircle(0, 220, 20), mirrorPath(drawCircle(75, 62, 20))],
    }),
  },
  {
    name: 'Urinal',
    size: [380, 340],
    draw: () => ({
      outline: ['M-190 0H190V60C190 200 90 340 0 340S-190 200 -190 60Z'],
      detail: [
        'M-110 60H110Q145 60 140 100C125 200 60 298 0 298S-125 200 -140 100Q-145 60 -110 60Z',
      ],
      fine: [drawCircle(0, 140, 24)],
    }),
  },
  {
    name: 'Basin',
    size: [560, 450],
    keywords: 'sink washbasin lavatory',
    draw: () =>
      joinDrawings(BASIN_BOWL, {
        outline: [
          'M-260 0H260Q280 0 280 20V230C280 380 150 450 0 450S-280 380 -280 230V20Q-280 0 -260 0Z',
        ],
      }),
  },
  {
    name: 'Double vanity',
    size: [1500, 500],
    keywords: 'basin sink',
    draw: () =>
      joinDrawings(moveDrawing(BASIN_BOWL, 380, 10), moveDrawing(BASIN_BOWL, 1120, 10), {
        outline: [drawRect(0, 0, 1500, 500, 10)],
      }),
  },
  { name: 'Shower', size: [900, 900], keywords: 'tray', draw: () => drawShower(900, 900) },
  {
    name: 'Walk-in shower',
    size: [1400, 900],
    keywords: 'tray',
    draw: () => joinDrawings(drawShower(1400, 900), { heavy: ['M0 895H850'] }),
  },
  {
    name: 'Corner shower',
    size: [900, 900],
    keywords: 'quadrant tray',
    draw: () => ({
      outline: ['M0 0H900V350A550 550 0 0 1 350 900H0Z'],
      detail: ['M45 45H855V350A505 505 0 0 1 350 855H45Z', drawCircle(230, 230, 47)],
      fine: [
        drawCircle(230, 230, 22),
        'M45 45L197 197M276 239L855 350M239 276L350 855M263 263L707 707',
      ],
    }),
  },
  {
    name: 'Toilet, side',
    view: 'elevation',
    size: [700, 800],
    keywords: 'wc',
    draw: () => ({
      outline: [
        'M0 35H180V360Q180 400 140 400H0Z',
        drawRect(0, 0, 190, 35, 10),
        'M40 400H690C690 520 610 590 530 630Q495 700 520 800H110Q140 600 40 470Z',
      ],
      detail: ['M200 400V375Q200 362 215 362H670Q700 365 700 385Q700 400 690 400'],
      fine: ['M205 381H698', 'M420 600C330 520 220 560 230 800'],
    }),
  },
  {
    name: 'Basin, front',
    view: 'elevation',
    size: [560, 980],
    keywords: 'sink pedestal',
    draw: () => ({
      outline: [
        drawRect(-280, 130, 560, 45, 14),
        mirrorPath('M265 175C245 290 130 335 0 335M95 322Q65 650 105 980H0'),
      ],
      detail: [drawRect(-15, 0, 30, 130, 14), mirrorPath('M70 130V90H100V130M55 80H115M85 80V90')],
    }),
  },
  {
    name: 'Bath, side',
    view: 'elevation',
    size: [1700, 620],
    keywords: 'bathtub tub freestanding',
    draw: () => ({
      outline: [mirrorPath('M0 60C350 60 620 40 830 0Q855 5 848 35C800 300 740 560 560 580H0')],
      detail: [mirrorPath('M520 580V620H0')],
      fine: [mirrorPath('M0 95C350 95 620 78 848 35')],
    }),
  },
];
