import { unparse } from 'papaparse';

import type { AreaSchedule } from '@/core/fills/areaSchedule';
import { formatArea } from '@/core/units/formatArea';
import type { SheetScale } from '@/types/units';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run such a name as a formula, or convert it: "1-2" to a date, "007" to 7. */
const CONVERTED_TEXT_PATTERN =
  /^[=+\-@\t\r]|^[\d\s.,:/%$()e-]*\d[\d\s.,:/%$()e-]*$|^(true|false)$/i;

/** UTF-8 with CRLF line ends. Area cells are empty while the sheet is not to scale. */
export function writeScheduleCsv(
  { areas, items, totalAreaPx }: AreaSchedule,
  { scaleRatio, units }: SheetScale,
): Uint8Array {
  function getAreaCells(areaPx: number): (number | string)[] {
    if (scaleRatio === null) return ['', 'Not to scale'];
    const [value, areaUnits] = formatArea(areaPx, scaleRatio, units).split(' ');
    return [Number(value), areaUnits];
  }
  const rows = [
    ['Type', 'Name', 'Count', 'Area', 'Unit'],
    ...areas.map(({ name, count, areaPx }) => ['Area', name, count, ...getAreaCells(areaPx)]),
    ...(areas.length > 0 ? [['Total', '', '', ...getAreaCells(totalAreaPx)]] : []),
    ...items.map(({ name, count }) => ['Stencil', name, count, '', '']),
  ];
  const text = unparse(rows, { escapeFormulae: CONVERTED_TEXT_PATTERN });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
