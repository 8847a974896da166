import { drawArrow, drawCircle, drawRect, mirrorPath, radiatePath } from '@/core/stencils/shapes';
import type { SymbolDefinition } from '@/core/stencils/SymbolDefinition';

// Sizes are in sheet pixels. Bubbles and tags are blank, for a text note to fill in.

const LETTER_N = 'M-10 0V-28L10 0V-28';

const SYMBOLS: readonly SymbolDefinition[] = [
  {
    name: 'North arrow',
    size: [140, 180],
    keywords: 'compass orientation',
    draw: () => ({
      solid: ['M0 -28L34 103L0 78Z'],
      outline: ['M0 -28L34 103L0 78L-34 103Z', 'M-10 -40V-68L10 -40V-68'],
      detail: [drawCircle(0, 42, 70)],
    }),
  },
  {
    name: 'Compass rose',
    size: [180, 220],
    keywords: 'north orientation',
    draw: () => ({
      solid: [radiatePath('M0 0V-90L14 -14Z', 4)],
      detail: [radiatePath('M-14 -14L0 -90L14 -14L0 0', 4), 'M-10 -102V-130L10 -102V-130'],
      fine: [radiatePath('M6 -58A58 58 0 0 1 58 -6M14 -14L48 -48', 4)],
    }),
  },
  {
    name: 'North point',
    size: [120, 160],
    keywords: 'arrow orientation',
    draw: () => ({
      heavy: ['M0 72V12'],
      outline: [LETTER_N],
      detail: [drawCircle(0, 72, 60)],
      fine: ['M-60 72H60M0 72V132'],
    }),
  },
  {
    name: 'Section marker',
    size: [170, 145],
    keywords: 'cut callout',
    draw: () => ({
      solid: [mirrorPath('M0 -85L85 0H60A60 60 0 0 0 0 -60Z')],
      outline: [drawCircle(0, 0, 60)],
      detail: ['M-60 0H60'],
    }),
  },
  {
    name: 'Elevation marker',
    size: [100, 121],
    keywords: 'view callout',
    draw: () => ({
      solid: ['M0 -71L35.4 -35.4A50 50 0 0 0 -35.4 -35.4Z'],
      outline: [drawCircle(0, 0, 50)],
      detail: ['M-50 0H50'],
    }),
  },
  {
    name: 'Detail callout',
    size: [220, 120],
    keywords: 'bubble reference',
    draw: () => ({ outline: [drawCircle(0, 0, 60)], detail: ['M-60 0H160'] }),
  },
  {
    name: 'Grid bubble',
    size: [100, 240],
    keywords: 'gridline axis',
    draw: () => ({ outline: [drawCircle(0, 0, 50)], detail: ['M0 50V110M0 122V128M0 140V190'] }),
  },
  {
    name: 'Level marker',
    view: 'elevation',
    size: [160, 30],
    keywords: 'datum height',
    draw: () => ({ solid: ['M0 0H18V30Z'], detail: ['M160 0H0L18 30L36 0M0 30H60'] }),
  },
  {
    name: 'Spot level',
    size: [60, 60],
    keywords: 'datum benchmark height',
    draw: () => ({
      solid: [radiatePath('M0 0V-20A20 20 0 0 1 20 0Z', 2)],
      detail: [drawCircle(0, 0, 20), radiatePath('M0 0H30', 4)],
    }),
  },
  {
    name: 'Entrance arrow',
    size: [60, 50],
    keywords: 'entry access',
    draw: () => ({ solid: ['M0 0L30 50L0 38L-30 50Z'] }),
  },
  {
    name: 'Slope arrow',
    size: [180, 24],
    keywords: 'fall direction',
    draw: () => ({ detail: [drawArrow(30, 0, 0, 180, 0), 'M0 -10V10'] }),
  },
  {
    name: 'Break line',
    size: [300, 60],
    keywords: 'cut',
    draw: () => ({ detail: ['M0 0H125L138 -30L162 30L175 0H300'] }),
  },
  {
    name: 'Room tag',
    size: [240, 110],
    keywords: 'label',
    draw: () => ({ outline: [drawRect(0, 0, 240, 110, 12)], fine: ['M0 60H240'] }),
  },
  {
    name: 'Window tag',
    size: [90, 78],
    keywords: 'label hexagon',
    draw: () => ({ outline: [radiatePath('M45 0L22.5 39', 6)] }),
  },
];

export const DRAWING_SYMBOLS: readonly SymbolDefinition[] = SYMBOLS.map((symbol) => ({
  ...symbol,
  isPaperSize: true,
}));
