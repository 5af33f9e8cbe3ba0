import type { Services } from '@/services/createServices';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('services');
