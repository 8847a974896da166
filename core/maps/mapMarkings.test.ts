import { createSheet } from '@/core/document/createSheet';
import { createPageSource, layOutPage } from '@/core/export/layOutPage';
import { createImageUnderlay } from '@/testing/createLibraryFixture';

const PAPER = { widthMm: 297, heightMm: 210 };
const measureText = ({ text, sizePx }) => text.length * sizePx * 0.55;

/** The map is larger than the paper, which crops its own label. */
function findPageCredit({ attribution = '© Mappers', visible = true, hasTitleBlock = false }) {
  const underlay = {
    ...createImageUnderlay('id'),
    ...{ type: 'map', widthPx: 9000, heightPx: 9000, visible, map: { attribution } },
  };
  const sheet = createSheet({ name: 'Site', scaleRatio: 500, units: 'm', paper: PAPER, underlay });
  const options = { paper: null, scaleRatio: null, hasTitleBlock };
  const page = layOutPage(createPageSource(sheet, 1), options, {
    projectName: 'A',
    dateText: 'B',
    sheetCount: 1,
    measureText,
  });
  return page.framePrimitives.find(({ text }) => text === `Map: ${attribution}`);
}

it.each([false, true])(
  'credits a cropped map on the page, with hasTitleBlock %s',
  (hasTitleBlock) => {
    const actual = findPageCredit({ hasTitleBlock });
    expect(actual.x).toBeGreaterThan(0);
    expect(actual.y).toBeLessThan(2100);
  },
);

it('fits a long attribution on the page', () => {
  const actual = findPageCredit({ attribution: '© Mappers, '.repeat(40) });
  expect(actual.x + measureText(actual)).toBeLessThan(2970);
});

it('does not credit a hidden map', () => {
  expect(findPageCredit({ visible: false })).toBeUndefined();
});
