export function sumBy<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}
