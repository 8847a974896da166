import { millisecondsInDay } from 'date-fns/constants';

export const RETENTION_DAY_COUNT = 30;

/** Returns the days, rounded up, until a project in "Recently deleted" is purged; 0 once it is due. */
export function getRemainingDayCount(deletedAt: number, now: number): number {
  const elapsedDayCount = Math.max(0, Math.floor((now - deletedAt) / millisecondsInDay));
  return Math.max(0, RETENTION_DAY_COUNT - elapsedDayCount);
}
