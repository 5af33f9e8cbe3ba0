import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { Banner } from './Banner';

/** Reports failed writes and unreadable values on every screen. */
export function StorageBanner(): ReactNode {
  const { storage } = useServices();
  const { hasUnsavedWrites, unreadableKeys } = useStore(storage.store);
  return (
    <>
      {hasUnsavedWrites && (
        <Banner
          icon="floppy-disk"
          title="Could not save"
          message="Your changes are kept while Lulltide is open, and it keeps trying. Check that this phone has free space."
          action={{ label: 'Try again', onPress: () => void storage.flush() }}
        />
      )}
      {unreadableKeys.length > 0 && (
        <Banner
          icon="triangle-exclamation"
          title="Some saved data could not be read"
          message="It has been left untouched, and changes to it are not saved. Check your alarm limits. If reopening Lulltide does not help, restore a backup."
        />
      )}
    </>
  );
}
