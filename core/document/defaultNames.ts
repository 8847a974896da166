import { truncateName } from './names';

/** Returns "Sheet 3" for the third item, or the next higher number that no item is named with. */
export function getNumberedName(prefix: string, items: readonly { name: string }[]): string {
  const existingNames = new Set(items.map((item) => item.name));
  let number = items.length + 1;
  while (existingNames.has(`${prefix} ${number}`)) number++;
  return `${prefix} ${number}`;
}

/** Returns "Walk 2" for the second item whose name starts with "Walk", whatever the others are. */
export function getSeriesName(prefix: string, items: readonly { name: string }[]): string {
  return getNumberedName(
    prefix,
    items.filter(({ name }) => name.startsWith(prefix)),
  );
}

/** Returns `fileName` without its extension, as a valid sheet name. */
export function getNameFromFile(fileName: string): string {
  return truncateName('sheet', fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, ''));
}
