import { createElementEdit, createLayerUpdate } from '@/core/document/operations';
import { createStroke } from '@/core/elements/stroke';
import { getContoursArea } from '@/core/fills/contours';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import { applyTemplate } from '@/core/templates/applyTemplate';
import { createSmartFillTool } from '@/core/tools/smartFillTool';
import { drawPrimitives } from '@/rendering/drawPrimitives';
import { createLabel, createOutlines } from '@/core/export/framePrimitives';
import { renderImage } from '@/rendering/renderImage';
import { createTestSheet, createToolDriver, TEST_PEN_STYLE } from '@/testing/createToolDriver';
import { createTestInkResources } from '@/testing/skia';
import { CancelledError } from '@/utils/runInSlices';

import { findFillContours } from './findFillContours';

const resources = createTestInkResources();
const GAP_PX = 30;

// A room of 5 × 4 m at 1:50 with a gap of 100 mm, and a column of 400 mm, in lines 4 px wide.
const WALLS = [
  [520, 0],
  [1000, 0],
  [1000, 800],
  [0, 800],
  [0, 0],
  [500, 0],
];
const COLUMN = [
  [200, 200],
  [280, 200],
  [280, 280],
  [200, 280],
  [200, 200],
];
const ROOM_AREA = 996 * 796;
const COLUMN_AREA = 84 * 84;

function setUp(
  polylines,
  { angleRadians = 0, scale = 1, sheet = createTestSheet({ scaleRatio: 50 }), ...options } = {},
) {
  const matrix = getPlacementMatrix({ x: 0, y: 0, scale, angleRadians });
  const toSheet = ([x, y]) => Object.values(transformPoint({ x, y }, matrix));
  let search;
  const tool = createSmartFillTool({
    onFillTap: jest.fn(),
    onRegionsChosen(points, { editor }) {
      search = findFillContours(editor, points, options.gapPx ?? GAP_PX, {
        resources,
        underlaySource: null,
        ...options,
      });
    },
  });
  const driver = createToolDriver(tool, sheet);
  const strokes = polylines.map((points, order) =>
    createStroke(
      { ...TEST_PEN_STYLE, widthMm: 0.4 },
      points.flatMap((point) => [...toSheet(point), 1, 0]),
      order,
    ),
  );
  driver.editor.apply([createElementEdit(driver.context.activeLayerId, [], strokes)]);
  const fillAt = (...points) => {
    driver.drag(...points.map(toSheet));
    return search;
  };
  return { editor: driver.editor, fillAt };
}

function expectArea(contours, expected) {
  expect(Math.abs(getContoursArea(contours) / expected - 1)).toBeLessThan(0.005);
}

it.each([0, 20, 45])(
  'is within 0.5%% on a room with a column and a gap, turned by %d°',
  async (degrees) => {
    const contours = await setUp([WALLS, COLUMN], {
      angleRadians: (degrees * Math.PI) / 180,
    }).fillAt([600, 500]);
    expect(contours).toHaveLength(2);
    expectArea(contours, ROOM_AREA - COLUMN_AREA);
  },
);

it('finds a room that is far larger than the first window', async () => {
  const closedWalls = [...WALLS, WALLS[0]];
  expectArea(await setUp([closedWalls], { scale: 6 }).fillAt([100, 100]), 5996 * 4796);
});

it('keeps the corners of a slanted room sharp', async () => {
  const [contour] = await setUp([[...WALLS, WALLS[0]]], { angleRadians: 0.5, gapPx: 100 }).fillAt([
    600, 500,
  ]);
  expect(contour.length / 2).toBeLessThanOrEqual(6);
  expectArea([contour], ROOM_AREA);
});

it('reports a gap above the tolerance as open', async () => {
  expect(await setUp([WALLS], { gapPx: 10 }).fillAt([600, 500])).toBeNull();
});

it('stops at a doorway between two rooms', async () => {
  const partition = [
    [
      [400, 0],
      [400, 300],
    ],
    [
      [400, 480],
      [400, 800],
    ],
  ];
  expectArea(await setUp([WALLS, ...partition], { gapPx: 200 }).fillAt([700, 400]), 596 * 796);
});

it('joins the parts of a room that a drag crosses', async () => {
  const contours = await setUp([
    WALLS,
    [
      [0, 400],
      [1000, 400],
    ],
  ]).fillAt([600, 300], [600, 400], [600, 500]);
  expect(contours).toHaveLength(1);
  expectArea(contours, ROOM_AREA);
});

it('fills a measured room to its inside faces', async () => {
  const { editor, fillAt } = setUp([]);
  const walls = [
    [1000, 0],
    [0, 800],
    [-1000, 0],
    [0, -800],
  ].map(([x, y]) => ({ vector: { x, y }, openings: [] }));
  const room = {
    ...TEST_PEN_STYLE,
    kind: 'room',
    id: 'room',
    order: 0,
    name: 'Hall',
    start: { x: 0, y: 0 },
    walls,
    wallThicknessPx: 20,
    textSizeMm: 3.5,
    isErrorAccepted: false,
  };
  editor.apply([createElementEdit(editor.sheet.layers[0].id, [], [room])]);
  expectArea(await fillAt([500, 400]), 1000 * 800);
});

it('ignores a hidden layer', async () => {
  const { editor, fillAt } = setUp([WALLS]);
  editor.apply([createLayerUpdate(editor.sheet.layers[0], { visible: false })]);
  expect(await fillAt([600, 500])).toBeNull();
});

it('is not bounded by the lines of a template', async () => {
  const sheet = applyTemplate(
    createTestSheet({ paper: { widthMm: 210, heightMm: 297 } }),
    'siteSurvey',
  );
  expect(await setUp([], { sheet }).fillAt([610, 510])).toBeNull();
});

it('fills a room of a faded underlay, over the text in it', async () => {
  const size = { width: 1000, height: 800 };
  const plan = [
    createOutlines([{ minX: 100, minY: 100, maxX: 900, maxY: 700 }], 10),
    createLabel({ text: 'BEDROOM 08', x: 300, y: 400, sizePx: 50, font: 'bold' }),
  ];
  const loadTile = () => renderImage(size, (canvas) => drawPrimitives(canvas, plan, resources));
  const placement = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  const underlay = { widthPx: 1000, heightPx: 800, placement, visible: true, opacity: 10 };
  const sheet = createTestSheet({ scaleRatio: 50, underlay });
  const underlaySource = { minLevel: 0, maxLevel: 0, loadTile };
  const contours = await setUp([], { sheet, underlaySource }).fillAt([400, 385]);
  expect(contours).toHaveLength(1);
  expectArea(contours, 790 * 590);
});

it('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const search = setUp([WALLS], { signal: controller.signal }).fillAt([600, 500]);
  controller.abort();
  await expect(search).rejects.toThrow(CancelledError);
});
