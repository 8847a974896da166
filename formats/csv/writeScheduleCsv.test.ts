import { parse } from 'papaparse';

import { runWithPhoneGlobals } from '@/testing/phoneGlobals';

import { writeScheduleCsv } from './writeScheduleCsv';

const SCALE = { scaleRatio: 100, units: 'm' };

function writeCsv(name, scale = SCALE) {
  const areas = [{ name, count: 2, areaPx: 123_456 }];
  const items = [{ name: 'Sofa', count: 3, areaPx: 0 }];
  return Buffer.from(writeScheduleCsv({ areas, items, totalAreaPx: 123_456 }, scale)).toString();
}

const readRow = (text) => parse(text).data[1];

it('writes UTF-8 with a byte order mark and CRLF', () => {
  expect(writeCsv('Кухня')).toBe(
    '\ufeffType,Name,Count,Area,Unit\r\nArea,Кухня,2,12.35,m²\r\nTotal,,,12.35,m²\r\nStencil,Sofa,3,,\r\n',
  );
});

it.each(['=1+1', '+1', '-A1', '@SUM(A1)', '1-2', '007', '1.10', '2e3', 'TRUE'])(
  'keeps the name %s as text',
  (name) => {
    expect(readRow(writeCsv(name))[1]).toBe(`'${name}`);
  },
);

it.each(['Bed 2', 'Hall, "east"', 'Level 1-2'])('writes the name %s unchanged', (name) => {
  expect(readRow(writeCsv(name))[1]).toBe(name);
});

it('writes no area while the sheet is not to scale', () => {
  expect(readRow(writeCsv('Hall', { scaleRatio: null, units: 'm' })).slice(3)).toEqual([
    '',
    'Not to scale',
  ]);
});

it("loads and runs with only a phone's globals", async () => {
  const bytes = await runWithPhoneGlobals(async () => {
    jest.resetModules();
    const module = jest.requireActual('./writeScheduleCsv');
    return module.writeScheduleCsv({ areas: [], items: [], totalAreaPx: 0 }, SCALE);
  });
  expect(Buffer.from(bytes).toString()).toBe('\ufeffType,Name,Count,Area,Unit\r\n');
});
