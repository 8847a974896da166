import fc from 'fast-check';

import { createPaper, PAPER_SIZES } from '@/core/document/papers';
import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { doBoundsIntersect, transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';

import { layOutPage } from './layOutPage';
import { getPageNotice } from './pageNotice';

const A4 = { widthMm: 297, heightMm: 210 };
const A3 = { widthMm: 420, heightMm: 297 };
const PLAIN = {
  paper: null,
  scaleRatio: null,
  isReducedToFit: false,
  hasTitleBlock: false,
  hasScaleBar: false,
};
const FRAMED = { ...PLAIN, hasTitleBlock: true, hasScaleBar: true };
const CONTEXT = {
  projectName: 'Garden studio',
  sheetCount: 4,
  dateText: '10 Jan 2027',
  measureText: ({ text, sizePx }) => text.length * sizePx * 0.55,
};

function createSource([minX, minY, maxX, maxY], properties = {}) {
  const contentBounds = { minX, minY, maxX, maxY };
  const sheet = { sheetId: 'id', name: 'Plan', sheetNumber: 1, scaleRatio: 50, units: 'm' };
  return { ...sheet, paper: null, contentBounds, ...properties };
}

function getTexts(layout) {
  return layout.framePrimitives.filter(({ type }) => type === 'text').map(({ text }) => text);
}

function getOfferLabels(source, options) {
  const notice = getPageNotice(layOutPage(source, options, CONTEXT), [source], options);
  return notice.offers.map((offer) => offer.label);
}

describe('an unbounded sheet', () => {
  it('is its content plus 5% on each side', () => {
    const { paper, placement } = layOutPage(createSource([-500, 0, 500, 2000]), PLAIN, CONTEXT);
    expect([paper.widthMm, paper.heightMm, placement.x, placement.y, placement.scale]).toEqual(
      [110, 220, 550, 100, 1].map((value) => expect.closeTo(value)),
    );
  });

  it('is empty without content', () => {
    const source = createSource([], { contentBounds: null });
    expect(layOutPage(source, PLAIN, CONTEXT).status).toBe('empty');
  });

  it('offers a smaller scale when it exceeds the largest PDF page', () => {
    expect(getOfferLabels(createSource([0, 0, 60_000, 1000]), PLAIN)).toEqual(['Print at 1:100']);
  });
});

describe('a sheet with paper', () => {
  it('stays in position when the title block has room', () => {
    const layout = layOutPage(createSource([500, 500, 4000, 2000], { paper: A3 }), FRAMED, CONTEXT);
    expect(layout).toMatchObject({ paper: A3, placement: { x: 0, y: 0, scale: 1 } });
    expect(getTexts(layout)).toContain('1:50 at A3');
  });

  it('states the dimensions of a paper that has no standard name', () => {
    const source = createSource([500, 500, 3000, 2000], { paper: { widthMm: 500, heightMm: 320 } });
    expect(getTexts(layOutPage(source, FRAMED, CONTEXT)).join(' ')).toContain(
      '1:50 at 500 × 320 mm',
    );
  });

  it('keeps its paper and scale, without the title block, when the drawing fills it', () => {
    const source = createSource([0, 0, 4200, 2970], { paper: A3 });
    expect(layOutPage(source, FRAMED, CONTEXT)).toMatchObject({
      paper: A3,
      printedRatio: 50,
      framePrimitives: [],
    });
    expect(getOfferLabels(source, FRAMED)).toEqual(['Use A2 landscape']);
  });

  it('fits a full A1 on A3 at half size', () => {
    const source = createSource([0, 0, 8410, 5940], { paper: { widthMm: 841, heightMm: 594 } });
    const options = { ...PLAIN, paper: A3, isReducedToFit: true };
    expect(layOutPage(source, options, CONTEXT).printedRatio).toBe(100);
  });
});

describe('a drawing that is too large for the chosen paper', () => {
  const bounds = [0, 0, 3000, 2000];
  const options = { ...FRAMED, paper: A4 };

  it('is offered a larger paper and the next standard ratio', () => {
    const expected = ['Use A3 landscape', 'Print at 1:100'];
    expect(getOfferLabels(createSource(bounds), options)).toEqual(expected);
  });

  it('states the reduced ratio in the title block', () => {
    const layout = layOutPage(createSource(bounds), { ...options, isReducedToFit: true }, CONTEXT);
    expect(layout.placement.scale).toBe(0.5);
    expect(getTexts(layout)).toContain('1:100 at A4');
  });

  it('is fitted, with no ratio or scale bar, when it is not to scale', () => {
    const layout = layOutPage(createSource(bounds, { scaleRatio: null }), options, CONTEXT);
    expect(layout.placement.scale).toBeLessThan(1);
    expect(getTexts(layout)).toContain('Not to scale');
    expect(layout.framePrimitives.some(({ type }) => type === 'fill')).toBe(false);
  });
});

it.each([
  ['m', ['Print at 1:25', 'Print at 1:50']],
  ['ft', [`Print at 3/8" = 1'-0"`, `Print at 1/4" = 1'-0"`]],
])('offers the standard ratios on both sides of 1:40.6 in %s', (units, expected) => {
  const source = createSource([0, 0, 5100, 3300], { scaleRatio: 40.6, units });
  expect(getOfferLabels(source, FRAMED)).toEqual(expected);
});

it('draws the scale bar at the printed ratio', () => {
  const options = { ...PLAIN, hasScaleBar: true, scaleRatio: 100 };
  const layout = layOutPage(createSource([0, 0, 6000, 4000]), options, CONTEXT);
  const bar = layout.framePrimitives.find(({ type }) => type === 'line');
  expect(getTexts(layout)).toEqual(['0', '2 m', '4 m']);
  expect(bar.polylines[3][2] - bar.polylines[0][0]).toBeCloseTo(400);
});

it('wraps a name of 80 characters without losing a word', () => {
  const projectName =
    'Extension and refurbishment of the old vicarage at 14 Church Lane, Little Barton';
  const source = createSource([0, 0, 2000, 2000], { paper: A3 });
  const texts = getTexts(layOutPage(source, FRAMED, { ...CONTEXT, projectName }));
  expect(texts.slice(1, texts.indexOf('DRAWING')).join(' ')).toBe(projectName);
});

it('ends a name that exceeds two lines in an ellipsis', () => {
  const source = createSource([0, 0, 2000, 2000], { name: 'W'.repeat(200) });
  expect(getTexts(layOutPage(source, FRAMED, CONTEXT))).toContainEqual(
    expect.stringMatching(/W…$/),
  );
});

it('never puts the title block or the scale bar over the drawing', () => {
  const papers = PAPER_SIZES.flatMap((size) =>
    ['landscape', 'portrait'].map((orientation) => createPaper(size, orientation)),
  );
  const paper = fc.option(fc.constantFrom(...papers), { freq: 3 });
  const length = fc.integer({ min: 1, max: 6000 });
  fc.assert(
    fc.property(
      paper,
      paper,
      length,
      length,
      fc.boolean(),
      (own, chosen, width, height, isTitled) => {
        const source = createSource([20, 20, 20 + width, 20 + height], { paper: own });
        const options = { ...FRAMED, paper: chosen, hasTitleBlock: isTitled, isReducedToFit: true };
        const { placement, framePrimitives } = layOutPage(source, options, CONTEXT);
        const drawing = transformBounds(source.contentBounds, getPlacementMatrix(placement));
        return framePrimitives
          .filter(({ type }) => type !== 'line')
          .every((primitive) => !doBoundsIntersect(getPrimitivesBounds([primitive]), drawing));
      },
    ),
    { numRuns: 500 },
  );
});
