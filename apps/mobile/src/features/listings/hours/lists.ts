// Not every Hermes version has `Array.prototype.with` and `toSpliced`.

export function replaceItem<Item>(items: Item[], replacedIndex: number, newItem: Item): Item[] {
  return items.map((item, index) => (index === replacedIndex ? newItem : item));
}

export function removeItem<Item>(items: Item[], removedIndex: number): Item[] {
  return items.filter((_item, index) => index !== removedIndex);
}
