export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first of the items with the lowest cost, or undefined if `items` is empty. */
export function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Returns 0 if `samples` is empty. */
export function getWeightedMedian(samples: { value: number; weight: number }[]): number {
  let remainingWeight = sumBy(samples, ({ weight }) => weight) / 2;
  for (const sample of samples.toSorted((first, second) => first.value - second.value)) {
    remainingWeight -= sample.weight;
    if (remainingWeight <= 0) return sample.value;
  }
  return 0;
}

export function sortBy<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  return items.toSorted((first, second) => getKey(first) - getKey(second));
}
