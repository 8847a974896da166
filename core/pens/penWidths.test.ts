import { createSheet } from '@/core/document/createSheet';
import { createImageUnderlay } from '@/testing/createLibraryFixture';

import { getPhotoLineWidthMm, widenPens } from './penWidths';

it.each([
  ['photo', null, expect.closeTo(1.6)],
  ['photo', 50, expect.closeTo(1.6)],
  ['image', null, expect.closeTo(1.6)],
  ['image', 50, null],
  ['pdfPage', null, null],
])('gives the line width over a 4000 px %s of ratio %s', (type, scaleRatio, expected) => {
  const underlay = { ...createImageUnderlay('asset'), type, widthPx: 4000, heightPx: 3000 };
  const sheet = createSheet({ name: 'Site', units: 'm', scaleRatio, underlay });
  expect(getPhotoLineWidthMm(sheet)).toEqual(expected);
});

it('widens a thin pen to the next width and keeps its opacity', () => {
  const actual = widenPens({ technical: { widthMm: 0.13, opacity: 0.5 } }, 1.6);
  expect(actual.technical).toEqual({ widthMm: 2, opacity: 0.5 });
});

it('leaves a broad pen unadjusted', () => {
  expect(widenPens({}, 1.6).marker).toBeUndefined();
});

it('stops at the broadest width of a pen', () => {
  expect(widenPens({}, 3.3).technical.widthMm).toBe(3);
});
