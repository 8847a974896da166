import { addLayer, mergeLayerDown } from '@/core/document/layerCommands';
import { createLayerUpdate } from '@/core/document/operations';
import { resizeToRatio } from '@/core/document/scaleChanges';
import {
  createLineStroke,
  createSelectionDriver,
  createTestPlacement,
  getStencil,
  getStrokeEnds,
} from '@/testing/createSelectionDriver';

import { createLassoTool } from './lassoTool';

const LOOP: [number, number][] = [
  [50, 50],
  [350, 50],
  [350, 250],
  [50, 250],
];
// The frame of the selected line is 6 points outside it, and the rotation handle 32 above that.
const ROTATION_HANDLE: [number, number] = [200, 62];

/** A line from (100, 100) to (300, 200), and another outside LOOP. */
function createDriver() {
  const strokes = [createLineStroke(100, 100, 300, 200), createLineStroke(500, 100, 600, 100, 1)];
  return createSelectionDriver(createLassoTool, strokes);
}

function createDriverWithSelection() {
  const driver = createDriver();
  driver.drag(...LOOP);
  return driver;
}

function addEmptyLayer({ editor }) {
  const { layerId, operations } = addLayer(editor.sheet, editor.sheet.layers[0].id);
  editor.apply(operations);
  return layerId;
}

const getSelectedEnds = (driver) => driver.getSelected().map(getStrokeEnds);

describe('selecting', () => {
  it('takes what a loop encloses', () => {
    expect(getSelectedEnds(createDriverWithSelection())).toEqual([[100, 100, 300, 200]]);
  });

  it('leaves a line that is half outside the loop', () => {
    const driver = createDriver();
    driver.drag([450, 50], [550, 50], [550, 150], [450, 150]);
    expect(driver.getSelected()).toEqual([]);
  });

  it('takes the line under a tap', () => {
    const driver = createDriver();
    driver.drag([550, 108]);
    expect(getSelectedEnds(driver)).toEqual([[500, 100, 600, 100]]);
  });

  it('takes a stencil from a tap on the blank space inside it', () => {
    const table = createTestPlacement(getStencil('Coffee table'), 200, 200);
    const driver = createSelectionDriver(createLassoTool, [table]);
    driver.drag([200, 200]);
    expect(driver.getSelected()).toEqual([table]);
  });

  it('clears the selection with a tap beside it', () => {
    const driver = createDriverWithSelection();
    driver.drag([900, 900]);
    expect(driver.getSelected()).toEqual([]);
  });

  it('reaches another layer when the active one has nothing in the loop', () => {
    const driver = createDriver();
    driver.context.activeLayerId = addEmptyLayer(driver);
    driver.drag(...LOOP);
    expect(driver.getSelected()).toHaveLength(1);
  });

  it("leaves a template's background", () => {
    const background = {
      kind: 'templateBackground',
      id: 'grid',
      order: 0,
      template: 'grid',
      paper: { widthMm: 100, heightMm: 100 },
      color: '#000000',
      opacity: 1,
      blend: 'normal',
    };
    const driver = createSelectionDriver(createLassoTool, [background]);
    driver.drag([-50, -50], [1050, -50], [1050, 1050], [-50, 1050]);
    expect(driver.getSelected()).toEqual([]);
  });

  it('reports a miss on a locked layer', () => {
    const driver = createDriver();
    driver.editor.apply([createLayerUpdate(driver.editor.sheet.layers[0], { locked: true })]);
    driver.drag(...LOOP);
    expect(driver.onMiss).toHaveBeenCalledTimes(1);
  });
});

describe('dragging', () => {
  it('moves the selection with the finger', () => {
    const driver = createDriverWithSelection();
    driver.drag([200, 150], [220, 160], [240, 120]);
    expect(getSelectedEnds(driver)).toEqual([[140, 70, 340, 170]]);
  });

  it('snaps a turn of 88° to 90°, about the center', () => {
    const driver = createDriverWithSelection();
    driver.drag(ROTATION_HANDLE, [300, 146.5]);
    expect(getSelectedEnds(driver)).toEqual([[250, 50, 150, 250]]);
  });

  it('reads out an angle between the snaps', () => {
    const driver = createDriverWithSelection();
    driver.pointerDown(...ROTATION_HANDLE);
    driver.pointerMove(260, 70);
    expect(driver.getPreview().readout.text).toBe('37°');
  });

  it('resizes from the opposite corner', () => {
    const driver = createDriverWithSelection();
    driver.drag([300, 200], [500, 300]);
    expect(getSelectedEnds(driver)).toEqual([[100, 100, 500, 300]]);
  });

  it('restores the elements when a second finger cancels', () => {
    const driver = createDriverWithSelection();
    const expected = driver.getElements();
    driver.pointerDown(200, 150);
    driver.pointerMove(400, 400);
    driver.cancel();
    expect(driver.getElements()).toEqual(expected);
  });

  it('changes only the matrix while 2,000 strokes move', () => {
    const strokes = Array.from({ length: 2000 }, (_, order) =>
      createLineStroke(100, 100, 300, 200, order),
    );
    const driver = createSelectionDriver(createLassoTool, strokes);
    driver.drag(...LOOP);
    driver.pointerDown(200, 150);
    driver.pointerMove(210, 150);
    const { sheet } = driver.editor;
    const { elements } = driver.getPreview().floating;
    driver.pointerMove(230, 190);
    expect(elements).toHaveLength(2000);
    expect(driver.editor.sheet).toBe(sheet);
    expect(driver.getPreview().floating.elements).toBe(elements);
    expect(driver.getPreview().floating.matrix).toEqual([1, 0, 0, 1, 30, 40]);
  });
});

describe('editing', () => {
  it.each([
    ['horizontal', [300, 100, 100, 200]],
    ['vertical', [100, 200, 300, 100]],
  ] as const)('flips in the %s direction about the center', (direction, expected) => {
    const driver = createDriverWithSelection();
    driver.selectionEditor.flip(direction);
    expect(getSelectedEnds(driver)).toEqual([expected]);
  });

  it('selects a duplicate and leaves the original', () => {
    const driver = createDriverWithSelection();
    driver.selectionEditor.duplicate(20);
    expect(getSelectedEnds(driver)).toEqual([[120, 120, 320, 220]]);
    expect(getStrokeEnds(driver.getElements()[0])).toEqual([100, 100, 300, 200]);
  });

  it('recolors only the selection', () => {
    const driver = createDriverWithSelection();
    driver.selectionEditor.recolor('#d9342b');
    expect(driver.getElements().map(({ color }) => color)).toEqual(['#d9342b', '#000000']);
  });

  it('moves the selection to another layer', () => {
    const driver = createDriverWithSelection();
    driver.selectionEditor.moveToLayer(addEmptyLayer(driver));
    expect(driver.getElements(1)).toEqual(driver.getSelected());
    expect(driver.getElements(0)).toHaveLength(1);
  });

  it('moves the selection to a new layer', () => {
    const driver = createDriverWithSelection();
    const expected = driver.getSelected();
    driver.selectionEditor.moveToNewLayer();
    expect(driver.getElements(1)).toEqual(expected);
    expect(driver.getElements(0)).toHaveLength(1);
  });

  it.each([
    ['move', (driver) => driver.drag([200, 150], [220, 160], [240, 120])],
    ['rotation', ({ selectionEditor }) => selectionEditor.rotate(1)],
    ['flip', ({ selectionEditor }) => selectionEditor.flip('vertical')],
    ['duplicate', ({ selectionEditor }) => selectionEditor.duplicate(20)],
    ['recolor', ({ selectionEditor }) => selectionEditor.recolor('#d9342b')],
    ['deletion', ({ selectionEditor }) => selectionEditor.delete()],
    ['move to a new layer', ({ selectionEditor }) => selectionEditor.moveToNewLayer()],
    ['move to a layer', ({ selectionEditor }, layerId) => selectionEditor.moveToLayer(layerId)],
  ])('reverts a %s with one undo', (_name, edit) => {
    const driver = createDriverWithSelection();
    const layerId = addEmptyLayer(driver);
    const expected = driver.editor.sheet;
    edit(driver, layerId);
    expect(driver.editor.sheet).not.toEqual(expected);
    driver.editor.undo();
    expect(driver.editor.sheet).toEqual(expected);
  });
});

describe('the selection', () => {
  it('follows its elements through undo', () => {
    const driver = createDriverWithSelection();
    driver.drag([200, 150], [240, 120]);
    driver.editor.undo();
    expect(getSelectedEnds(driver)).toEqual([[100, 100, 300, 200]]);
  });

  it('follows its elements through a change of ratio', async () => {
    const driver = createDriverWithSelection();
    driver.editor.apply(await resizeToRatio(driver.editor.sheet, 50));
    expect(getSelectedEnds(driver)).toEqual([[200, 200, 600, 400]]);
  });

  it('follows its elements through a merge', () => {
    const driver = createDriverWithSelection();
    const layerId = addEmptyLayer(driver);
    driver.selectionEditor.moveToLayer(layerId);
    driver.editor.apply(mergeLayerDown(driver.editor.sheet, layerId));
    expect(driver.selectionEditor.getSelection().layer).toBe(driver.editor.sheet.layers[0]);
  });

  it.each([{ locked: true }, { visible: false }])('is empty on a layer with %o', (changes) => {
    const driver = createDriverWithSelection();
    driver.editor.apply([createLayerUpdate(driver.editor.sheet.layers[0], changes)]);
    expect(driver.getSelected()).toEqual([]);
  });
});
