import type { ZodType } from 'zod';

import type { Collection } from './collection';
import type { StorageService } from './storageService';

/**
 * Lists that are stored in pages, so that the size of a value and of a write does not depend on a list's length.
 * Page 0 of a list has the partition `listId` and page N has `listId.N`. Every page but the last is full.
 */
export interface PagedCollection<Item> extends Collection<Item[]> {
  /** Part of the storage format. */
  pageSize: number;
}

export function createPagedCollection<Item>(
  name: string,
  listSchema: ZodType<Item[]>,
  pageSize: number,
): PagedCollection<Item> {
  return { name, pageSize, schema: listSchema.refine((items) => items.length <= pageSize) };
}

export function getPagePartition(listId: string, pageIndex: number): string {
  return pageIndex === 0 ? listId : `${listId}.${pageIndex}`;
}

export function splitIntoPages<Item>(items: readonly Item[], pageSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / pageSize) }, (_, index) =>
    items.slice(index * pageSize, (index + 1) * pageSize),
  );
}

/** Rejects if a page is unreadable. */
export async function readPagedList<Item>(
  storage: StorageService,
  collection: PagedCollection<Item>,
  listId: string,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let pageIndex = 0; items.length === pageIndex * collection.pageSize; pageIndex += 1) {
    items.push(...((await storage.read(collection, getPagePartition(listId, pageIndex))) ?? []));
  }
  return items;
}

interface ListChange<Item, StoredItem> {
  listId: string;
  /** The list as it is stored now. Items are compared by identity. */
  previousItems: readonly Item[];
  items: readonly Item[];
  encodeItem(item: Item): StoredItem;
}

/** Queues the writes of the pages that changed. An interruption between two of them leaves no unreachable page. */
export function writePagedList<Item, StoredItem>(
  storage: StorageService,
  collection: PagedCollection<StoredItem>,
  { listId, previousItems, items, encodeItem }: ListChange<Item, StoredItem>,
): void {
  const previousPages = splitIntoPages(previousItems, collection.pageSize);
  const pages = splitIntoPages(items, collection.pageSize);
  for (let pageIndex = previousPages.length - 1; pageIndex >= pages.length; pageIndex -= 1) {
    void storage.remove(collection, getPagePartition(listId, pageIndex));
  }
  pages.forEach((page, pageIndex) => {
    const previousPage = previousPages.at(pageIndex);
    if (previousPage?.length === page.length && page.every((item, index) => item === previousPage[index])) return;
    void storage.write(collection, page.map(encodeItem), getPagePartition(listId, pageIndex));
  });
}
