import {
  drawCircle,
  drawRect,
  joinDrawings,
  mirrorPath,
  moveDrawing,
  repeatPath,
} from '@/core/stencils/shapes';
import type { Drawing, SymbolDefinition } from '@/core/stencils/SymbolDefinition';

function drawSofa(width: number, seatCount: number): Drawing {
  const seatWidth = (width - 320) / seatCount;
  return {
    outline: [
      `M160 810Q160 860 110 860H50Q0 860 0 810V90Q0 0 90 0H${width - 90}q90 0 90 90V810q0 50 -50 50h-60q-50 0 -50 -50V130H160Z`,
    ],
    detail: [
      repeatPath(
        drawRect(160, 130, seatWidth, 160, 55) + drawRect(160, 290, seatWidth, 610, 55),
        seatCount,
        seatWidth,
      ),
    ],
  };
}

/** The part of a chair that shows beside a table, whose edge is at y = 0. */
const TUCKED_CHAIR: Drawing = {
  detail: [
    'M-220 0L-195 -265M220 0L195 -265',
    'M-205 -262Q-232 -285 -205 -310Q0 -390 205 -310Q232 -285 205 -262Q0 -335 -205 -262Z',
  ],
};

function drawDiningTable(length: number, chairXs: number[]): Drawing {
  return joinDrawings(
    { outline: [drawRect(-length / 2, -450, length, 900, 30)] },
    ...chairXs.flatMap((x) => [
      moveDrawing(TUCKED_CHAIR, x, -450),
      moveDrawing(TUCKED_CHAIR, x, 450, 180),
    ]),
    moveDrawing(TUCKED_CHAIR, length / 2, 0, 90),
    moveDrawing(TUCKED_CHAIR, -length / 2, 0, -90),
  );
}

function drawBed(width: number, length: number, pillowCount: number): Drawing {
  const pitch = (width - 80) / pillowCount;
  const pillowWidth = Math.min(pitch - 60, 680);
  const left = 40 + (pitch - pillowWidth) / 2;
  const pillow = `M${left} 130q${pillowWidth / 2} -40 ${pillowWidth} 0q30 180 0 360q${-pillowWidth / 2} 40 ${-pillowWidth} 0q-30 -180 0 -360z`;
  return {
    tint: [drawRect(0, length - 520, width, 330)],
    outline: [
      drawRect(0, 0, width, 60),
      `M0 60V${length - 70}q0 70 70 70H${width - 70}q70 0 70 -70V60`,
    ],
    detail: [
      repeatPath(pillow, pillowCount, pitch),
      `M0 600H${width - 420}L${width} 1020M${width - 420} 600q30 200 -20 440q230 -40 440 -20`,
    ],
    fine: [`M0 780H${width - 410}`, `M0 ${length - 520}h${width}M0 ${length - 190}h${width}`],
  };
}

/** Faces up, centered on its gas lift. */
const OFFICE_CHAIR: Drawing = {
  outline: [
    'M-220 190Q-250 0 -235 -170Q-225 -260 -130 -270Q0 -280 130 -270Q225 -260 235 -170Q250 0 220 190',
    'M-225 190Q0 270 225 190Q262 215 235 255Q0 365 -235 255Q-262 215 -225 190Z',
  ],
  detail: [mirrorPath(drawRect(250, -130, 55, 270, 26))],
};

export const FURNITURE: readonly SymbolDefinition[] = [
  {
    name: 'Sofa, 3 seats',
    size: [2200, 900],
    keywords: 'couch settee',
    draw: () => drawSofa(2200, 3),
  },
  {
    name: 'Sofa, 2 seats',
    size: [1600, 900],
    keywords: 'couch loveseat',
    draw: () => drawSofa(1600, 2),
  },
  { name: 'Armchair', size: [900, 900], keywords: 'lounge chair', draw: () => drawSofa(900, 1) },
  {
    name: 'Corner sofa',
    size: [2600, 1600],
    keywords: 'couch sectional chaise',
    draw: () => ({
      outline: [
        'M160 810Q160 860 110 860H50Q0 860 0 810V90Q0 0 90 0H2510q90 0 90 90V810q0 50 -50 50h-60q-50 0 -50 -50V130H160Z',
      ],
      detail: [
        repeatPath(drawRect(160, 130, 760, 160, 55), 3, 760),
        repeatPath(drawRect(160, 290, 760, 610, 55), 2, 760),
        drawRect(1680, 290, 760, 1310, 55),
      ],
    }),
  },
  {
    name: 'Coffee table',
    size: [1100, 600],
    draw: () => ({
      outline: [drawRect(0, 0, 1100, 600, 90)],
      fine: [drawRect(35, 35, 1030, 530, 60)],
    }),
  },
  {
    name: 'Dining chair',
    size: [460, 500],
    draw: () => ({
      outline: ['M-205 88Q-232 65 -205 40Q0 -40 205 40Q232 65 205 88Q0 15 -205 88Z'],
      detail: ['M-195 85L-230 430Q-233 480 -180 488Q0 512 180 488Q233 480 230 430L195 85'],
    }),
  },
  {
    name: 'Dining table, 6 seats',
    size: [2300, 1600],
    keywords: 'chairs',
    draw: () => drawDiningTable(1600, [-350, 350]),
  },
  {
    name: 'Dining table, 8 seats',
    size: [2900, 1600],
    keywords: 'chairs meeting',
    draw: () => drawDiningTable(2200, [-650, 0, 650]),
  },
  {
    name: 'Round table, 4 seats',
    size: [1712, 1712],
    keywords: 'dining chairs',
    draw: () =>
      joinDrawings(
        { outline: [drawCircle(0, 0, 550)] },
        ...[0, 90, 180, 270].map((degrees) =>
          moveDrawing(moveDrawing(TUCKED_CHAIR, 0, -506), 0, 0, degrees),
        ),
      ),
  },
  {
    name: 'Single bed',
    size: [900, 2060],
    keywords: 'twin bedroom',
    draw: () => drawBed(900, 2060, 1),
  },
  {
    name: 'Double bed',
    size: [1500, 2060],
    keywords: 'queen bedroom',
    draw: () => drawBed(1500, 2060, 2),
  },
  { name: 'King bed', size: [1930, 2090], keywords: 'bedroom', draw: () => drawBed(1930, 2090, 2) },
  {
    name: 'Bedside table',
    size: [450, 400],
    keywords: 'nightstand lamp bedroom',
    draw: () => ({
      outline: [drawRect(0, 0, 450, 400, 15)],
      detail: [drawCircle(225, 190, 125)],
      fine: [drawCircle(225, 190, 55), 'M225 110V270M145 190H305'],
    }),
  },
  {
    name: 'Wardrobe',
    size: [1500, 600],
    keywords: 'closet bedroom',
    draw: () => ({
      outline: [drawRect(0, 0, 1500, 600)],
      detail: ['M0 565H1500M750 565V600'],
      hidden: ['M0 285H1500'],
      fine: [repeatPath('M110 70L130 500M220 70V500M345 70L305 500M440 70L455 500', 3, 465)],
    }),
  },
  {
    name: 'Desk and chair',
    size: [1500, 1330],
    keywords: 'office workstation',
    draw: () =>
      joinDrawings(moveDrawing(OFFICE_CHAIR, 750, 1020), {
        outline: [drawRect(0, 0, 1500, 700, 20)],
        detail: [
          drawRect(470, 170, 560, 35, 10),
          drawRect(530, 420, 440, 140, 12),
          drawRect(1050, 440, 62, 105, 30),
        ],
        fine: ['M660 170L680 80H820L840 170', 'M560 460H940M560 495H940M650 530H850'],
      }),
  },
  { name: 'Office chair', size: [610, 585], keywords: 'task', draw: () => OFFICE_CHAIR },
  {
    name: 'TV unit',
    size: [1800, 420],
    keywords: 'television media sideboard',
    draw: () => ({
      solid: [drawRect(280, 180, 1240, 35, 8)],
      outline: [drawRect(0, 0, 1800, 420, 12)],
      fine: ['M560 180L620 130H1180L1240 180M720 215V290H1080V215'],
    }),
  },
  {
    name: 'Sofa, front',
    view: 'elevation',
    size: [2200, 820],
    keywords: 'couch',
    draw: () => ({
      outline: [mirrorPath(drawRect(0, 220, 160, 480, 45), 1100), 'M160 690H2040'],
      detail: [
        repeatPath(
          `${drawRect(160, 380, 626.7, 160, 50)}M190 380Q150 200 175 60Q182 0 250 0H697Q765 0 772 60Q797 200 757 380`,
          3,
          626.7,
        ),
        mirrorPath('M60 700L65 820H95L115 700', 1100),
      ],
    }),
  },
  {
    name: 'Chair, side',
    view: 'elevation',
    size: [500, 850],
    keywords: 'dining',
    draw: () => ({
      outline: [
        'M0 5L32 0Q80 200 100 420H470V460L465 850H440L428 475H105Q90 680 40 850H12Q62 640 58 440Q48 200 0 5Z',
      ],
      detail: ['M98 385H475Q500 385 500 403T470 420', 'M38 25Q72 20 78 55L100 195Q100 225 76 225'],
    }),
  },
  {
    name: 'Table, side',
    view: 'elevation',
    size: [1600, 750],
    keywords: 'dining desk',
    draw: () => ({
      outline: [drawRect(0, 0, 1600, 35, 8), mirrorPath('M110 35L75 750H110L180 35', 800)],
      detail: ['M173 115H1427'],
    }),
  },
  {
    name: 'Bookcase',
    view: 'elevation',
    size: [900, 1900],
    keywords: 'shelves',
    draw: () => ({
      outline: [drawRect(0, 0, 900, 1900)],
      detail: [repeatPath(drawRect(25, 25, 850, 340), 5, 0, 362)],
      fine: [
        repeatPath(
          'M25 120H70V365M70 150H125V365M125 105H165V365M165 140H225V365M225 165L265 150L335 350L295 365Z',
          3,
          0,
          724,
        ),
        repeatPath(
          'M875 490H820V727M820 460H780V727M780 510H715V727M715 480H670V727M150 727V685H410V727M175 685V650H390V685',
          2,
          0,
          724,
        ),
      ],
    }),
  },
];
