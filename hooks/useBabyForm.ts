import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createBabyFormSchema, type BabyDetails } from '@/domain/settings/baby';

import { useNow } from './useNow';
import { useBaby } from './useSettings';

/** The form behind `BabyFields`. It starts from the saved baby, if there is one. */
export function useBabyForm(): UseFormReturn<BabyDetails> {
  const baby = useBaby();
  const now = useNow();
  return useForm({
    defaultValues: { name: baby?.name ?? '', birthDate: baby?.birthDate ?? '' },
    resolver: zodResolver(createBabyFormSchema(now, baby?.birthDate)),
  });
}
