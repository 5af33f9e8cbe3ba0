import { createRoomRangeFormSchema, getRoomRangeFields } from '@/domain/settings/roomRange';

describe('room range form', () => {
  it('accepts a decimal comma', () => {
    const range = createRoomRangeFormSchema('C').parse({ lowest: '17,5', highest: '22' });
    expect(range).toEqual({ roomMinC: 17.5, roomMaxC: 22 });
  });

  it('converts Fahrenheit to Celsius', () => {
    const range = createRoomRangeFormSchema('F').parse({ lowest: '50', highest: '95' });
    expect(range).toEqual({ roomMinC: 10, roomMaxC: 35 });
  });

  it('shows Fahrenheit values again as they were typed', () => {
    const fields = { lowest: '64', highest: '73.5' };
    expect(getRoomRangeFields(createRoomRangeFormSchema('F').parse(fields), 'F')).toEqual(fields);
  });

  it('states the allowed range in the selected unit', () => {
    const { error } = createRoomRangeFormSchema('F').safeParse({ lowest: '16', highest: '75' });
    expect(error?.issues).toMatchObject([{ path: ['lowest'], message: 'Enter a temperature between 50 and 95 °F.' }]);
  });

  it('rejects an empty range', () => {
    const { error } = createRoomRangeFormSchema('C').safeParse({ lowest: '20', highest: '20' });
    expect(error?.issues).toMatchObject([{ path: ['lowest'], message: 'Lowest must be below highest.' }]);
  });
});
