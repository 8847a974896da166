import { format } from 'date-fns/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { Project } from '@/types/document';
import { normalizeForSearch } from '@/utils/normalizeForSearch';

import { compareNames } from './names';

const COMPARATORS = {
  updated: (first, second) => second.updatedAt - first.updatedAt,
  created: (first, second) => second.createdAt - first.createdAt,
  name: compareNames,
} satisfies Record<string, (first: Project, second: Project) => number>;

export function matchesQuery(name: string, query: string): boolean {
  const words = normalizeForSearch(query).split(/\s+/);
  return words.every((word) => normalizeForSearch(name).includes(word));
}

/** Returns the projects whose names contain every word of `query`, in the order of `sort`. */
export function findProjects(
  projects: readonly Project[],
  query: string,
  sort: keyof typeof COMPARATORS,
): Project[] {
  return projects.filter((project) => matchesQuery(project.name, query)).sort(COMPARATORS[sort]);
}

/** "Today, 09:41", "Yesterday", "4 Jan" or "4 Jan 2025". */
export function formatUpdatedDate(time: number, now: number = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return `Today, ${format(time, 'HH:mm')}`;
  if (dayCount === 1) return 'Yesterday';
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}
