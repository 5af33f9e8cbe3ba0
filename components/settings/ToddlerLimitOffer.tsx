import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/contexts/ToastContext';
import { shouldOfferToddlerLimit, TODDLER_SLOW_BPM } from '@/domain/settings/limits';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

/** Offers a lower slow limit from 12 months. `birthDate` is an ISO date; an empty one renders nothing. */
export function ToddlerLimitOffer({ birthDate }: { birthDate: string }): ReactNode {
  const { slowBpm } = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const now = useNow();
  if (!shouldOfferToddlerLimit(birthDate, slowBpm, now)) return null;

  function applyToddlerLimit(): void {
    updateSettings({ slowBpm: TODDLER_SLOW_BPM });
    showToast({
      message: `Slow limit set to ${TODDLER_SLOW_BPM}`,
      action: { label: 'Undo', onPress: () => updateSettings({ slowBpm }) },
    });
  }

  return (
    <Banner
      icon="child-reaching"
      tone="breathing"
      title="Toddlers breathe more slowly"
      message={`From 12 months, a healthy child can sleep below your slow limit of ${slowBpm} breaths per minute and set off the alarm.`}
      action={{ label: `Set slow limit to ${TODDLER_SLOW_BPM}`, onPress: applyToddlerLimit }}
    />
  );
}
