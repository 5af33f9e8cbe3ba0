import type { ZodType } from 'zod';

/** A kind of stored value. A collection that grows with time has one value per partition, such as a month. */
export interface Collection<Value = unknown> {
  name: string;
  schema: ZodType<Value>;
}

/** Returns the key of a value within a generation: `name` or `name/partition`. */
export function getCollectionKey(collection: Collection, partition?: string): string {
  return partition === undefined ? collection.name : `${collection.name}/${partition}`;
}
