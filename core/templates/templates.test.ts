import { createPaper } from '@/core/document/papers';
import { resizeToRatio } from '@/core/document/scaleChanges';
import { SheetEditor } from '@/core/document/SheetEditor';
import { getPaperBounds } from '@/core/document/sheetBounds';
import {
  getElementBounds,
  getElementDefinition,
  getElementPrimitives,
} from '@/core/elements/elements';
import { uniteBounds } from '@/core/geometry/bounds';
import { createEraserTool } from '@/core/tools/eraserTool';
import { createTestSheet, createToolDriver } from '@/testing/createToolDriver';

import { applyTemplate, getTemplatePaperSize } from './applyTemplate';
import { TEMPLATE_KINDS } from './templates';

function createTemplateSheet(template, units = 'm', scaleRatio = 50) {
  const paper = createPaper(getTemplatePaperSize(template, units), 'portrait');
  return applyTemplate(createTestSheet({ paper, units, scaleRatio }), template);
}

const getBackground = (sheet) => sheet.layers[0].elements[0][0];
const getPrimitives = (sheet) => getElementPrimitives(getBackground(sheet), sheet);
const getTexts = (sheet) => getPrimitives(sheet).flatMap((primitive) => primitive.text ?? []);

it.each(TEMPLATE_KINDS)('keeps the %s background on its paper', (template) => {
  const sheet = createTemplateSheet(template);
  const expected = getPaperBounds(sheet.paper);
  expect(uniteBounds(expected, getElementBounds(getBackground(sheet), sheet))).toEqual(expected);
});

it.each(TEMPLATE_KINDS)('creates a valid %s background', (template) => {
  const background = getBackground(createTemplateSheet(template));
  expect(getElementDefinition(background).schema.validate(background).error).toBeUndefined();
});

it('rules the imperial survey at one real foot', () => {
  const sheet = createTemplateSheet('siteSurvey', 'ft', 48);
  const [first, second] = getPrimitives(sheet)[0].polylines;
  expect(second[0] - first[0]).toBeCloseTo(63.5);
  expect(getTexts(sheet)).toContain("1 square = 1'");
});

it('restates the scale and the spacing after a change of ratio', async () => {
  const editor = new SheetEditor(createTemplateSheet('siteSurvey'));
  editor.apply(await resizeToRatio(editor.sheet, 20));
  expect(getTexts(editor.sheet)).toEqual(
    expect.arrayContaining(['1:20 at A4', '1 square = 0.10 m']),
  );
});

it('survives the eraser on its own layer', () => {
  const sheet = createTemplateSheet('grid');
  const eraser = createEraserTool({ mode: 'whole', diameter: 40 });
  const driver = createToolDriver(eraser, { ...sheet, layers: [sheet.layers[0]] });
  driver.drag([100, 100], [1500, 1500]);
  expect(driver.getElements()).toEqual([getBackground(sheet)]);
});
