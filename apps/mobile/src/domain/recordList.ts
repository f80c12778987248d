interface Identified {
  id: string;
}

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | null | undefined
): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Replaces the item that has the same ID, or appends it. */
export function upsertById<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  return findById(items, item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function patchById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  patch: Partial<Item>
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...patch } : item));
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((existing) => existing !== item) : [...items, item];
}

export function filterByFitting<Item extends { fittingId: string | null }>(
  items: readonly Item[],
  fittingId: string | null
): Item[] {
  return items.filter((item) => item.fittingId === fittingId);
}
