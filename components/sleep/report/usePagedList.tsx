import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

const PAGE_SIZE = 12;

/** Limits how many of `items` are rendered. `showMoreButton` is null once all of them are. */
export function usePagedList<Item>(
  items: readonly Item[],
  pluralName: string,
): { visibleItems: Item[]; showMoreButton: ReactNode } {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreButton:
      hiddenCount > 0 ? (
        <Button
          variant="text"
          label={`Show more ${pluralName} (${hiddenCount})`}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      ) : null,
  };
}
