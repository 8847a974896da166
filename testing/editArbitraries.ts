import fc from 'fast-check';

import {
  addLayer,
  deleteLayer,
  duplicateLayer,
  mergeLayerDown,
  moveLayer,
} from '@/core/document/layerCommands';
import {
  createElementEdit,
  createLayerUpdate,
  createSheetUpdate,
  getLayer,
} from '@/core/document/operations';
import { reinterpretScale, resizeToRatio } from '@/core/document/scaleChanges';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { HATCH_KINDS } from '@/core/fills/hatches/patterns';
import { createPerspectiveGuide } from '@/core/guides/perspectiveGuide';
import { addClosingWall, canAddClosingWall, deleteReading } from '@/core/rooms/roomEdits';
import { createClip, placeClip } from '@/core/selection/clip';
import { getFrameCorners } from '@/core/selection/selectionFrame';
import { SelectionEditor } from '@/core/selection/SelectionEditor';
import { createEraserTool } from '@/core/tools/eraserTool';
import { createLassoTool } from '@/core/tools/lassoTool';
import { createNoteTool } from '@/core/tools/noteTool';
import { createOutlineFillTool } from '@/core/tools/outlineFillTool';
import { createScalePenTool } from '@/core/tools/scalePenTool';
import { createShapeTool } from '@/core/tools/shapeTool';
import { createStampTool } from '@/core/tools/stampTool';
import { createStencilTool } from '@/core/tools/stencilTool';
import { createUnderlayTool } from '@/core/tools/underlayTool';
import { UserFacingError } from '@/utils/UserFacingError';

import { angles, penStyles, points, ratios, symbolStencils, units } from './arbitraries';

const ignore = () => undefined;
const LISTENERS = {
  onCornerCountChange: ignore,
  onEdit: ignore,
  onFillTap: ignore,
  onLabelTap: ignore,
  onMiss: ignore,
  onSelect: ignore,
  onSnap: ignore,
};

/** A coarse grid makes repeated points and exact overlaps likely. */
const gridPoints = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => ({ x: x * 250, y: y * 250 }));
const paths = fc.array(fc.oneof(points, gridPoints), { minLength: 1, maxLength: 4 });
const gestures = fc.array(paths, { minLength: 1, maxLength: 4 });

function drag(tool, path, context) {
  tool.pointerDown(path[0], context);
  for (const point of path.slice(1)) {
    tool.pointerMove(point, context);
    tool.getPreview(context);
  }
  tool.pointerUp(path.at(-1), context);
}

const defineGestures = (options, createTool) => [
  fc.tuple(options, gestures),
  ([option, toolPaths], context) => {
    const tool = createTool(option, context);
    toolPaths.forEach((path) => drag(tool, path, context));
  },
];

const defineCommand = (options, getOperations) => [
  options,
  async (option, { editor, activeLayerId }) =>
    editor.apply(await getOperations(editor.sheet, activeLayerId, option)),
];

const getActiveElements = ({ editor, activeLayerId }) =>
  getLayer(editor.sheet, activeLayerId).elements.flat();

/** Selects everything on the active layer first. */
const defineSelectionEdit = (options, edit) => [
  options,
  (option, context) => {
    const { selectionEditor } = context;
    selectionEditor.select(getActiveElements(context).filter(isSelectable));
    if (selectionEditor.getSelection()) edit(selectionEditor, option, context);
  },
];

const defineRoomEdit = (options, edit) => [
  options,
  (option, context) => {
    const room = getActiveElements(context).find(({ kind }) => kind === 'room');
    if (!room || room.walls.length < 2) return;
    context.editor.apply([createElementEdit(context.activeLayerId, [room], [edit(room, option)])]);
  },
];

const isSelectable = ({ kind }) => kind !== 'templateBackground';
const none = fc.constant(null);

/** By name: an arbitrary for the edit's option, and the function that makes the edit. */
const EDITS = {
  erase: defineGestures(fc.constantFrom('partial', 'whole'), (mode) =>
    createEraserTool({ mode, diameter: 30 }),
  ),
  drawShape: defineGestures(
    fc.constantFrom('line', 'arrow', 'rectangle', 'cloud', 'circle'),
    (form) => createShapeTool({ ...LISTENERS, form }),
  ),
  drawFill: defineGestures(fc.constantFrom(null, ...HATCH_KINDS), (hatch) =>
    createOutlineFillTool({ ...LISTENERS, getHatch: () => hatch }),
  ),
  drawScaleLine: defineGestures(none, () => createScalePenTool(LISTENERS)),
  dragNote: defineGestures(none, () => createNoteTool(LISTENERS)),
  stamp: defineGestures(none, () => createStampTool('Approved')),
  placeStencil: defineGestures(symbolStencils, (stencil, { selectionEditor }) =>
    createStencilTool({ ...LISTENERS, selectionEditor, stencil, canPlace: () => true }),
  ),
  lasso: defineGestures(none, (_, { selectionEditor }) =>
    createLassoTool({ ...LISTENERS, selectionEditor }),
  ),
  dragUnderlay: defineGestures(none, createUnderlayTool),

  rotate: defineSelectionEdit(angles, (selection, angle) => selection.rotate(angle)),
  flip: defineSelectionEdit(fc.constantFrom('horizontal', 'vertical'), (selection, direction) =>
    selection.flip(direction),
  ),
  resize: defineSelectionEdit(points, (selectionEditor, point, context) => {
    const [corner] = getFrameCorners(selectionEditor.getSelection().frame);
    drag(createLassoTool({ ...LISTENERS, selectionEditor }), [corner, point], context);
  }),
  recolor: defineSelectionEdit(none, (selection) => selection.recolor('#aa3300')),
  duplicate: defineSelectionEdit(none, (selection) => selection.duplicate(24)),
  delete: defineSelectionEdit(none, (selection) => selection.delete()),
  moveToLayer: defineSelectionEdit(none, (selection, _, { editor }) =>
    selection.moveToLayer(editor.sheet.layers[0].id),
  ),
  paste: defineSelectionEdit(fc.option(ratios), (selection, scaleRatio, context) => {
    const clip = createClip(selection.getSelection().elements, { scaleRatio, units: 'm' });
    selection.insert(placeClip(clip, { x: 0, y: 0 }, context.editor.sheet), context.activeLayerId);
  }),

  deleteReading: defineRoomEdit(fc.nat(5), deleteReading),
  closeRoom: defineRoomEdit(none, (room) =>
    canAddClosingWall(room) ? addClosingWall(room) : room,
  ),

  addLayer: defineCommand(none, (sheet, id) => addLayer(sheet, id).operations),
  duplicateLayer: defineCommand(none, (sheet, id) => duplicateLayer(sheet, id, 'Copy').operations),
  deleteLayer: defineCommand(none, deleteLayer),
  moveLayer: defineCommand(fc.constant(0), moveLayer),
  mergeLayerDown: defineCommand(none, mergeLayerDown),
  fadeLayer: defineCommand(fc.nat(100), (sheet, id, opacity) => [
    createLayerUpdate(getLayer(sheet, id), { opacity }),
  ]),
  changeRatio: defineCommand(ratios, (sheet, _, ratio) => resizeToRatio(sheet, ratio)),
  calibrate: defineCommand(ratios, (sheet, _, ratio) => reinterpretScale(sheet, ratio)),
  changeUnits: defineCommand(units, (sheet, _, unit) => [
    createSheetUpdate(sheet, { units: unit }),
  ]),
  setPerspective: defineCommand(points, (sheet, _, point) => [
    createSheetUpdate(sheet, { perspective: createPerspectiveGuide([point]) }),
  ]),
  undo: [none, (_, { editor }) => editor.undo()],
  redo: [none, (_, { editor }) => editor.redo()],
};

export const editSequences = fc.array(
  fc.oneof(
    ...Object.entries(EDITS).map(([name, [option]]) =>
      fc.record({
        name: fc.constant(name),
        option,
        layerIndex: fc.nat(3),
        penStyle: penStyles,
        zoom: fc.constantFrom(0.1, 1, 8),
      }),
    ),
  ),
  { minLength: 1, maxLength: 12, size: 'max' },
);

/** Resolves to `editor` after `edits`, a value of `editSequences`. A refused edit is skipped. */
export async function applyEdits(editor: SheetEditor, edits) {
  const selectionEditor = new SelectionEditor(editor);
  selectionEditor.connect();
  const snapping = { isGridVisible: false, onSnap: ignore };
  for (const { name, option, layerIndex, penStyle, zoom } of edits) {
    const { layers } = editor.sheet;
    const activeLayerId = layers[layerIndex % layers.length].id;
    try {
      await EDITS[name][1](option, {
        editor,
        selectionEditor,
        activeLayerId,
        zoom,
        penStyle,
        snapping,
      });
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
    }
  }
  return editor;
}
