import { createSheet } from '@/core/document/createSheet';

import { applyTemplate, hasTemplateTitleBlock } from './applyTemplate';

const SHEET = createSheet({
  name: 'Survey',
  scaleRatio: 50,
  units: 'm',
  paper: { widthMm: 210, heightMm: 297 },
});

it.each([
  ['siteSurvey', true],
  ['titleBlock', true],
  ['grid', false],
] as const)('whether the %s template has a title block is %s', (template, expected) => {
  expect(hasTemplateTitleBlock(applyTemplate(SHEET, template))).toBe(expected);
});

it('a hidden template has no title block', () => {
  const sheet = applyTemplate(SHEET, 'siteSurvey');
  const layers = sheet.layers.map((layer) => ({ ...layer, visible: false }));

  expect(hasTemplateTitleBlock({ ...sheet, layers })).toBe(false);
});
