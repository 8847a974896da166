import { drawCircle, drawRect, mirrorPath, radiatePath, repeatPath } from '@/core/stencils/shapes';
import type { SymbolDefinition } from '@/core/stencils/SymbolDefinition';

// Luminaires have their real size. Outlets and switches are too small for that, and keep a size on paper.

const OUTLET = 'M-16 0A16 16 0 0 1 16 0ZM0 -16V-30';
const SWITCH_LEVER = 'M5.7 -5.7L22 -22L30 -14';

export const ELECTRICAL: readonly SymbolDefinition[] = [
  {
    name: 'Pendant light',
    size: [500, 500],
    keywords: 'lamp ceiling luminaire',
    draw: () => ({
      outline: [drawCircle(0, 0, 180)],
      detail: [radiatePath('M60 0H250', 4), drawCircle(0, 0, 60)],
    }),
  },
  {
    name: 'Downlight',
    size: [200, 200],
    keywords: 'recessed spot light luminaire',
    draw: () => ({
      solid: [drawCircle(0, 0, 28)],
      outline: [drawCircle(0, 0, 65)],
      detail: [radiatePath('M65 0H100', 4)],
    }),
  },
  {
    name: 'Wall light',
    size: [360, 180],
    keywords: 'sconce lamp luminaire',
    draw: () => ({
      tint: ['M-120 0A120 120 0 0 0 120 0Z'],
      outline: ['M-180 0H180M-120 0A120 120 0 0 0 120 0'],
      detail: ['M0 120V180', mirrorPath('M85 85L127 127')],
    }),
  },
  {
    name: 'Linear light',
    size: [1200, 120],
    keywords: 'batten strip led luminaire',
    draw: () => ({
      outline: [drawRect(0, 0, 1200, 120)],
      detail: ['M60 60H1140M60 30V90M1140 30V90'],
    }),
  },
  {
    name: 'Ceiling panel light',
    size: [600, 600],
    keywords: 'troffer led luminaire',
    draw: () => ({
      tint: ['M40 40L560 560V40L40 560Z'],
      outline: [drawRect(0, 0, 600, 600)],
      fine: [drawRect(40, 40, 520, 520), 'M40 40L560 560M560 40L40 560'],
    }),
  },
  {
    name: 'Track lights',
    size: [1500, 220],
    keywords: 'spot luminaire',
    draw: () => ({
      outline: [drawRect(0, 0, 1500, 35)],
      detail: [repeatPath('M210 35V80M180 80H240L275 220H145Z', 4, 360)],
    }),
  },
  {
    name: 'Ceiling fan',
    size: [1200, 1200],
    draw: () => ({
      outline: [drawCircle(0, 0, 100)],
      detail: [
        radiatePath('M98 -18L190 -45L500 -75Q560 -78 560 0T500 75L190 45L98 18', 5),
        drawCircle(0, 0, 45),
      ],
      hidden: [drawCircle(0, 0, 600)],
    }),
  },
  {
    name: 'Socket outlet',
    size: [32, 30],
    isPaperSize: true,
    keywords: 'power receptacle plug',
    draw: () => ({ outline: [OUTLET] }),
  },
  {
    name: 'Duplex receptacle',
    size: [28, 40],
    isPaperSize: true,
    keywords: 'power socket outlet plug',
    draw: () => ({ outline: [drawCircle(0, 0, 14), mirrorPath('M5 -13V26')] }),
  },
  {
    name: 'Data outlet',
    size: [28, 34],
    isPaperSize: true,
    keywords: 'network phone socket',
    draw: () => ({ solid: ['M0 0L-14 -24H0Z'], outline: ['M0 0L-14 -24H14ZM0 0V10'] }),
  },
  {
    name: 'Switch',
    size: [38, 30],
    isPaperSize: true,
    keywords: 'light one-way',
    draw: () => ({ outline: [drawCircle(0, 0, 8), SWITCH_LEVER] }),
  },
  {
    name: 'Two-way switch',
    size: [60, 44],
    isPaperSize: true,
    keywords: 'light three-way',
    draw: () => ({ outline: [drawCircle(0, 0, 8), radiatePath(SWITCH_LEVER, 2)] }),
  },
  {
    name: 'Smoke detector',
    size: [40, 40],
    isPaperSize: true,
    keywords: 'fire alarm',
    draw: () => ({
      outline: [drawCircle(0, 0, 20)],
      detail: ['M7 -7C4 -13 -7 -12 -7 -5C-7 1 7 -1 7 5C7 12 -4 13 -7 7'],
    }),
  },
  {
    name: 'Distribution board',
    size: [500, 150],
    keywords: 'panel consumer unit fuse box',
    draw: () => ({ solid: ['M0 150L500 0V150Z'], outline: [drawRect(0, 0, 500, 150)] }),
  },
  {
    name: 'Pendant, side',
    view: 'elevation',
    size: [450, 950],
    keywords: 'lamp light',
    draw: () => ({
      outline: ['M-225 900C-225 760 -120 690 -35 680V630H35V680C120 690 225 760 225 900Z'],
      detail: [drawRect(-55, 0, 110, 30), 'M0 30V630M-50 900A50 50 0 0 0 50 900'],
    }),
  },
  {
    name: 'Floor lamp',
    view: 'elevation',
    size: [450, 1600],
    keywords: 'light',
    draw: () => ({
      tint: ['M-150 0H150L225 320H-225Z'],
      outline: ['M-150 0H150L225 320H-225Z', drawRect(-150, 1570, 300, 30, 12)],
      detail: [mirrorPath('M12 320V1570')],
    }),
  },
];
