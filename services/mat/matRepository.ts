import { matSchema, type Mat } from '@/domain/mat/types';
import type { Collection } from '@/services/storage/collection';

export const matCollection: Collection<Mat> = { name: 'mat', schema: matSchema };
