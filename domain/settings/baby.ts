import { format, subYears } from 'date-fns';
import { z } from 'zod';

const MAX_NAME_LENGTH = 30;
const MAX_AGE_YEARS = 3;

export const babySchema = z.object({
  id: z.string(),
  name: z.string(),
  birthDate: z.iso.date(),
  createdAt: z.number(),
});
export type Baby = z.infer<typeof babySchema>;
export type BabyDetails = Pick<Baby, 'name' | 'birthDate'>;

/** Combining marks, joiners, other invisible format characters and emoji skin tones. */
const NON_SPACING_CHARACTERS = /[\p{M}\p{Cf}\u{1F3FB}-\u{1F3FF}]/gu;

/** Approximates the count of graphemes, since Hermes has no `Intl.Segmenter`. */
function countCharacters(text: string): number {
  return [...text.replace(NON_SPACING_CHARACTERS, '').trim()].length;
}

/** Returns the local calendar date of `at` in the format of `birthDate`. */
export function toBirthDate(at: number | Date): string {
  return format(at, 'yyyy-MM-dd');
}

/** The birth dates that can be entered at `now`, both inclusive. */
export function getBirthDateRange(now: number): { earliest: string; latest: string } {
  return { earliest: toBirthDate(subYears(now, MAX_AGE_YEARS)), latest: toBirthDate(now) };
}

/** The rules of the baby form. `savedBirthDate` is exempt from the range, so that an older child can be renamed. */
export function createBabyFormSchema(now: number, savedBirthDate?: string): z.ZodType<BabyDetails, BabyDetails> {
  const { earliest, latest } = getBirthDateRange(now);
  return z.object({
    name: z
      .string()
      .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
      .refine((name) => countCharacters(name) > 0, 'Enter your baby’s name.')
      .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
    birthDate: z.iso
      .date({ error: 'Choose your baby’s birth date.', abort: true })
      .refine((date) => date === savedBirthDate || date <= latest, 'The birth date can’t be in the future.')
      .refine(
        (date) => date === savedBirthDate || date >= earliest,
        `The birth date can’t be more than ${MAX_AGE_YEARS} years ago.`,
      ),
  });
}
