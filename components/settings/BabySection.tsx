import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { useBaby } from '@/hooks/useSettings';
import { formatDate } from '@/utils/format';

import { EditBabySheet } from './EditBabySheet';
import { SheetRow } from './SheetRow';
import { ToddlerLimitOffer } from './ToddlerLimitOffer';

export function BabySection(): ReactNode {
  const baby = useBaby();
  if (baby === null) return null;

  return (
    <>
      <ListGroup>
        <SheetRow
          icon="baby"
          tone="feeding"
          title="Edit baby"
          subtitle={`${baby.name}, born ${formatDate(parseISO(baby.birthDate))}`}
          renderSheet={(closeSheet) => <EditBabySheet onClose={closeSheet} />}
        />
      </ListGroup>
      <ToddlerLimitOffer birthDate={baby.birthDate} />
    </>
  );
}
