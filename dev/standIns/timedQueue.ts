export interface TimedQueue<Item> {
  /** Replaces a pending item with the same id. A due one stays until the new item is due. */
  add(item: Item): void;
  remove(id: string): void;
  clear(): void;
  /** Items that are not yet due, soonest first. */
  getPending(): Item[];
  /** Items that are due and were not removed, oldest first. */
  getDue(): Item[];
  /** Every item that became due, including those removed or replaced since. */
  getHistory(): Item[];
}

/** Models a schedule held by the OS. It reads `Date.now()` and starts no timer, so items fall due while JS is suspended. */
export function createTimedQueue<Item extends { id: string; at: number }>(): TimedQueue<Item> {
  const pendingItems = new Map<string, Item>();
  const dueItems = new Map<string, Item>();
  const history: Item[] = [];

  function sortByTime(items: Iterable<Item>): Item[] {
    return [...items].sort((first, second) => first.at - second.at);
  }

  function moveDueItems(): void {
    const now = Date.now();
    for (const item of sortByTime(pendingItems.values()).filter(({ at }) => at <= now)) {
      pendingItems.delete(item.id);
      dueItems.set(item.id, item);
      history.push(item);
    }
  }

  return {
    add(item) {
      moveDueItems();
      pendingItems.set(item.id, item);
    },
    remove(id) {
      moveDueItems();
      pendingItems.delete(id);
      dueItems.delete(id);
    },
    clear() {
      moveDueItems();
      pendingItems.clear();
      dueItems.clear();
    },
    getPending() {
      moveDueItems();
      return sortByTime(pendingItems.values());
    },
    getDue() {
      moveDueItems();
      return sortByTime(dueItems.values());
    },
    getHistory() {
      moveDueItems();
      return [...history];
    },
  };
}
