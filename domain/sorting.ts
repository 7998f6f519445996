import type { IsoDate } from './dates';

export function sortNewestFirst<Item>(
  items: readonly Item[],
  getDate: (item: Item) => IsoDate,
): Item[] {
  return [...items].sort((left, right) => Date.parse(getDate(right)) - Date.parse(getDate(left)));
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.name.localeCompare(right.name));
}
