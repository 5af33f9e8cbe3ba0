import type { Adapters } from '@/adapters/types';

import { createRequiredContext } from './createRequiredContext';

export const [DateTimePickerProvider, useDateTimePicker] =
  createRequiredContext<Pick<Adapters, 'DateTimePicker'>>('date and time picker');
