import {
  drawCircle,
  drawRect,
  stretchDrawing,
  joinDrawings,
  mirrorDrawing,
  mirrorPath,
  movePath,
  radiatePath,
} from '@/core/stencils/shapes';
import type { Drawing, SymbolDefinition } from '@/core/stencils/SymbolDefinition';

// In plan a vehicle faces up, and its width includes the mirrors. In elevation it faces left.

/** The right half of a car's front, as far as the windshield. */
const CAR_FRONT_HALF: Drawing = {
  tint: ['M0 1180C330 1180 620 1260 745 1400L610 1950Q330 1860 0 1860'],
  detail: [
    'M0 1180C330 1180 620 1260 745 1400L610 1950Q330 1860 0 1860',
    'M430 90Q700 140 810 420Q600 330 430 90Z',
    'M895 1560L1020 1630Q1045 1700 1010 1715L898 1670',
  ],
  fine: ['M0 110Q250 110 430 150M470 260Q640 750 700 1350'],
};

function drawCarPlan(length: number, roofEndY: number, glassEndY: number): Drawing {
  const rearGlass = `M0 ${roofEndY + 50}Q330 ${roofEndY + 50} 580 ${roofEndY}L680 ${glassEndY - 130}Q400 ${glassEndY} 0 ${glassEndY}`;
  const sideGlass = `M815 1560L675 2020L660 ${roofEndY - 80}L770 ${glassEndY - 260}Q835 2700 815 1560Z`;
  const rear = {
    tint: [rearGlass, sideGlass],
    outline: [
      `M0 0C420 0 700 50 820 300C890 460 900 750 900 1000V${length - 1000}C900 ${length - 600} 880 ${length - 300} 790 ${length - 160}C700 ${length - 30} 400 ${length} 0 ${length}`,
    ],
    detail: [rearGlass, sideGlass, 'M668 2650H818'],
    fine: [`M480 ${length - 45}Q520 ${length - 150} 830 ${length - 260}`],
  };
  return mirrorDrawing(joinDrawings(CAR_FRONT_HALF, rear));
}

function drawWheel(x: number, radius: number): Drawing {
  const spokes = radiatePath(
    `M${radius * 0.16} -14L${radius * 0.62} -34M${radius * 0.16} 14L${radius * 0.62} 34`,
    5,
  );
  return {
    outline: [drawCircle(x, -radius, radius)],
    detail: [drawCircle(x, -radius, radius * 0.66)],
    fine: [movePath(spokes + drawCircle(0, 0, radius * 0.16), x, -radius)],
  };
}

function drawVehicleSide(
  body: string,
  glass: string,
  lines: string,
  wheelXs: number[],
  radius: number,
): Drawing {
  return joinDrawings(
    { tint: [glass], outline: [body], detail: [glass], fine: [lines] },
    ...wheelXs.map((x) => drawWheel(x, radius)),
  );
}

export const VEHICLES: readonly SymbolDefinition[] = [
  {
    name: 'Car, side',
    view: 'elevation',
    size: [4700, 1450],
    keywords: 'sedan saloon',
    draw: () =>
      drawVehicleSide(
        'M520 -200H110Q20 -220 10 -340L0 -520Q10 -680 150 -750C450 -880 900 -940 1250 -975C1500 -1150 1780 -1370 2050 -1420C2400 -1465 2950 -1460 3250 -1400C3550 -1330 3850 -1150 4080 -1070L4580 -1020Q4650 -1000 4650 -900L4660 -700L4700 -620V-400Q4680 -280 4560 -260L4090 -220A390 390 0 1 0 3330 -200H1260A390 390 0 1 0 520 -200Z',
        'M1480 -975C1700 -1150 1900 -1310 2100 -1345Q2350 -1380 2600 -1375L2570 -990ZM2690 -1375Q3000 -1370 3220 -1325C3420 -1270 3620 -1160 3740 -1060L3650 -1020L2680 -993Z',
        'M1420 -950Q1340 -620 1420 -290H3230M2625 -990L2590 -290M3650 -1020Q3640 -850 3480 -700M2320 -860H2490M3330 -885H3490M60 -670Q330 -680 520 -790L330 -820M4650 -900L4300 -890Q4380 -780 4655 -770M8 -420H300L340 -320H15M1560 -975Q1560 -1070 1690 -1060V-978',
        [890, 3700],
        325,
      ),
  },
  {
    name: 'SUV, side',
    view: 'elevation',
    size: [4800, 1720],
    keywords: 'car 4x4',
    draw: () =>
      drawVehicleSide(
        'M490 -270H150Q20 -300 10 -450L0 -780Q10 -950 170 -1000C500 -1090 900 -1130 1250 -1150C1480 -1350 1720 -1600 1980 -1670C2500 -1740 3700 -1730 4420 -1650L4400 -1590C4540 -1430 4690 -1250 4740 -1130L4750 -800L4800 -720V-480Q4780 -360 4650 -340L4220 -290A440 440 0 1 0 3350 -270H1350A440 440 0 1 0 490 -270Z',
        'M1470 -1150C1660 -1340 1850 -1540 2040 -1590L2580 -1625L2550 -1165ZM2680 -1628L3400 -1620L3520 -1200L2670 -1170ZM3520 -1615L4150 -1570Q4280 -1440 4330 -1290L3650 -1210Z',
        'M1430 -1120Q1370 -750 1470 -380H3260M2610 -1165L2590 -380M3580 -1190Q3600 -980 3480 -740M2300 -1020H2480M3270 -1040H3450M15 -860L420 -890L520 -1000L250 -1020M4740 -1130L4380 -1110L4440 -990H4745M8 -560H300L340 -430H12M1560 -1150Q1560 -1260 1700 -1250V-1155',
        [920, 3780],
        370,
      ),
  },
  {
    name: 'Car, front',
    view: 'elevation',
    size: [2060, 1450],
    keywords: 'sedan saloon',
    draw: () =>
      mirrorDrawing({
        tint: ['M0 -1380Q330 -1380 540 -1350L700 -1000Q350 -1020 0 -1020'],
        outline: [
          'M0 -1450Q400 -1450 560 -1410Q620 -1390 650 -1320L790 -980Q900 -880 900 -700V-280Q900 -200 820 -200H0',
          'M880 -225V-40Q880 0 840 0H700Q660 0 660 -40V-200',
        ],
        detail: [
          'M0 -1380Q330 -1380 540 -1350L700 -1000Q350 -1020 0 -1020',
          'M470 -650L520 -750L840 -800Q860 -680 790 -655Z',
          'M0 -730H400L350 -560H0M0 -480H260V-370H0',
          'M800 -980L850 -1070H990Q1030 -1060 1030 -1010T980 -960H815',
        ],
        fine: [
          'M700 -1000Q600 -860 520 -750M0 -675H384M0 -618H367M0 -290H500L560 -420H820V-300H620',
        ],
      }),
  },
  {
    name: 'Car',
    size: [2060, 4700],
    keywords: 'sedan saloon',
    draw: () => drawCarPlan(4700, 3350, 3980),
  },
  {
    name: 'Compact car',
    size: [2060, 4100],
    keywords: 'hatchback',
    draw: () => drawCarPlan(4100, 3420, 3870),
  },
  {
    name: 'SUV',
    size: [2180, 4800],
    keywords: 'car estate wagon 4x4',
    draw: () =>
      stretchDrawing(
        joinDrawings(drawCarPlan(4800, 4230, 4620), {
          fine: [mirrorPath(drawRect(510, 2150, 45, 1900, 22)), drawRect(-380, 2120, 760, 620, 60)],
        }),
        2180,
        4800,
      ),
  },
  {
    name: 'Van',
    size: [2400, 5400],
    keywords: 'delivery truck',
    draw: () =>
      mirrorDrawing({
        tint: ['M0 750Q600 750 870 930L760 1550Q400 1460 0 1460'],
        outline: ['M0 0C500 0 820 40 930 280Q1000 480 1000 900V5280Q1000 5400 880 5400H0'],
        detail: [
          'M0 750Q600 750 870 930L760 1550Q400 1460 0 1460',
          'M1000 1150L1190 1200Q1210 1290 1180 1310L1000 1270',
          'M560 70Q830 130 920 450Q700 330 560 70Z',
          'M935 1100L825 1620V2200H935Z',
        ],
        fine: [
          'M0 2300H825V5300H0M560 200Q680 500 720 850',
          drawRect(140, 2500, 70, 2600, 35),
          drawRect(490, 2500, 70, 2600, 35),
        ],
      }),
  },
  {
    name: 'Parking space',
    size: [2500, 5000],
    keywords: 'bay stall car',
    draw: () => ({
      outline: ['M0 5000V0H2500V5000'],
      detail: [drawRect(400, 600, 1700, 150, 40)],
      hidden: ['M0 5000H2500'],
    }),
  },
  {
    name: 'Bicycle',
    size: [580, 1750],
    keywords: 'bike cycle',
    draw: () => ({
      solid: [drawRect(-20, 0, 40, 680, 20), drawRect(-20, 1070, 40, 680, 20)],
      outline: [
        'M-290 560Q-200 470 0 470T290 560M0 680V1000',
        'M0 990C25 990 25 1090 70 1160Q95 1250 0 1250T-70 1160C-25 1090 -25 990 0 990Z',
      ],
      detail: [
        'M-80 1060V940H80V820',
        drawRect(80, 790, 95, 60, 10),
        drawRect(-175, 1030, 95, 60, 10),
      ],
    }),
  },
  {
    name: 'Bicycle, side',
    view: 'elevation',
    size: [1750, 1020],
    keywords: 'bike cycle',
    draw: () => ({
      solid: ['M1050 -950Q1200 -975 1320 -965Q1335 -915 1270 -912Z'],
      outline: [
        mirrorPath(drawCircle(340, -340, 340), 875),
        'M340 -340L420 -520L540 -940L480 -985Q520 -1020 640 -1020M515 -850L1165 -780L1410 -340L990 -285L480 -730M990 -285L1210 -920',
      ],
      detail: [drawCircle(990, -285, 90), 'M990 -285L900 -150M850 -150H950'],
      fine: [
        mirrorPath(
          movePath(drawCircle(0, 0, 305) + radiatePath('M20 0L305 20', 14), 340, -340),
          875,
        ),
        'M990 -375L1410 -380M990 -195L1410 -300',
      ],
    }),
  },
];
