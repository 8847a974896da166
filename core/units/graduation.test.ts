import { formatRoundLength, getGraduation } from './graduation';

it.each([
  [150, 100, 'm', '2 m'],
  [30, 100, 'm', '0.50 m'],
  [150, 100, 'mm', '2000 mm'],
  [500, 48, 'ft', "10'"],
  [500, 48, 'in', "10'"],
  [25, 48, 'ft', '6"'],
])('rounds %i px at 1:%i in %s up to %s', (minStepPx, scaleRatio, units, expected) => {
  const { step } = getGraduation(minStepPx, scaleRatio, units);
  expect(formatRoundLength(step, units)).toBe(expected);
});

it('spans the real length of its step', () => {
  expect(getGraduation(150, 100, 'm').stepPx).toBeCloseTo(200);
});
