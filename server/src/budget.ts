/** The first items, up to and including the one that uses up `budget`. */
export function takeWithinBudget<Item>(items: Item[], budget: number, getCost: (item: Item) => number): Item[] {
  let totalCost = 0;
  for (const [index, item] of items.entries()) {
    if (totalCost >= budget) return items.slice(0, index);
    totalCost += getCost(item);
  }
  return items;
}
