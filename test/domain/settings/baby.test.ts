import { createBabyFormSchema } from '@/domain/settings/baby';

// 00:30 local time, while the UTC date is still 14 July.
const NOW = new Date(2027, 6, 15, 0, 30).getTime();
const VALID_DETAILS = { name: 'Mia', birthDate: '2027-05-01' };

function getMessages(changes: Partial<typeof VALID_DETAILS>, savedBirthDate?: string): string[] {
  const { error } = createBabyFormSchema(NOW, savedBirthDate).safeParse({ ...VALID_DETAILS, ...changes });
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('the name', () => {
  test('is trimmed, and inner white space is collapsed', () => {
    expect(createBabyFormSchema(NOW).parse({ ...VALID_DETAILS, name: '  Anna \n Lea ' }).name).toBe('Anna Lea');
  });

  test.each(['美', 'ليلى', 'आराध्या', 'Zoë-Ann O’Neil', 'a'.repeat(30), '𠮷'.repeat(30), 'कि'.repeat(30)])(
    '%s is accepted',
    (name) => expect(getMessages({ name })).toEqual([]),
  );

  test.each(['', '   ', '\u200b \u200e'])('%j is refused as empty', (name) => {
    expect(getMessages({ name })).toEqual(['Enter your baby’s name.']);
  });

  test('is refused at 31 characters', () => {
    expect(getMessages({ name: 'a'.repeat(31) })).toEqual(['Use 30 characters or fewer.']);
  });
});

describe('the birth date', () => {
  test.each(['2027-07-15', '2024-07-15'])('%s is accepted', (birthDate) => {
    expect(getMessages({ birthDate })).toEqual([]);
  });

  test.each([
    ['', 'Choose your baby’s birth date.'],
    ['2027-07-16', 'The birth date can’t be in the future.'],
    ['2024-07-14', 'The birth date can’t be more than 3 years ago.'],
  ])('%j is refused with "%s"', (birthDate, expectedMessage) => {
    expect(getMessages({ birthDate })).toEqual([expectedMessage]);
  });

  test('of an older child is accepted if it is the saved one', () => {
    expect(getMessages({ birthDate: '2023-01-01' }, '2023-01-01')).toEqual([]);
  });

  test('of an older child is refused if it differs from the saved one', () => {
    expect(getMessages({ birthDate: '2023-01-02' }, '2023-01-01')).toHaveLength(1);
  });
});
