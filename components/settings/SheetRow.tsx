import { useState, type ComponentProps, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

interface SheetRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
