import { z } from 'zod';

export const babySchema = z.object({
  id: z.string(),
  name: z.string(),
  birthDate: z.iso.date(),
  createdAt: z.number(),
});
export type Baby = z.infer<typeof babySchema>;
