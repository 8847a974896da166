import { compareNames } from '@/core/document/names';
import { getElementDefinition } from '@/core/elements/elements';
import type { Sheet } from '@/types/document';

export interface ScheduleRow {
  readonly name: string;
  readonly count: number;
  /** In square sheet pixels, and 0 for counted items. */
  readonly areaPx: number;
}

export interface AreaSchedule {
  readonly areas: readonly ScheduleRow[];
  readonly items: readonly ScheduleRow[];
  readonly totalAreaPx: number;
}

/** "Kitchen" and "kitchen" are one row, under the first spelling. */
function sumByName(entries: readonly ScheduleRow[]): ScheduleRow[] {
  const rows = new Map<string, ScheduleRow>();
  for (const entry of entries) {
    const key = entry.name.normalize('NFC').toLowerCase();
    const row = rows.get(key);
    rows.set(
      key,
      row ? { ...row, count: row.count + entry.count, areaPx: row.areaPx + entry.areaPx } : entry,
    );
  }
  return [...rows.values()].sort(compareNames);
}

/** Totals the visible layers. */
export function getAreaSchedule(sheet: Sheet): AreaSchedule {
  const entries = sheet.layers
    .filter((layer) => layer.visible)
    .flatMap((layer) => layer.elements.flat())
    .flatMap((element) => getElementDefinition(element).getScheduleEntry?.(element) ?? []);
  const areas = sumByName(
    entries.flatMap((entry) => ('areaPx' in entry ? { ...entry, count: 1 } : [])),
  );
  const items = sumByName(
    entries.flatMap((entry) => ('count' in entry ? { ...entry, areaPx: 0 } : [])),
  );
  return { areas, items, totalAreaPx: areas.reduce((sum, row) => sum + row.areaPx, 0) };
}
