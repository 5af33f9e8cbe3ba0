import { z } from 'zod';

import type { Settings, TempUnit } from './settings';
import { convertFromCelsius, convertToCelsius } from './temperature';
import { parseTypedNumber } from './typedNumber';

const MIN_ROOM_C = 10;
const MAX_ROOM_C = 35;

export type RoomRange = Pick<Settings, 'roomMinC' | 'roomMaxC'>;

/** The form's text, in the selected temperature unit. */
export interface RoomRangeFields {
  lowest: string;
  highest: string;
}

function formatDegrees(tempC: number, unit: TempUnit): string {
  return String(Number(convertFromCelsius(tempC, unit).toFixed(1)));
}

export function getRoomRangeFields({ roomMinC, roomMaxC }: RoomRange, unit: TempUnit): RoomRangeFields {
  return { lowest: formatDegrees(roomMinC, unit), highest: formatDegrees(roomMaxC, unit) };
}

/** Parses fields typed in `unit` into a range in degrees Celsius. */
export function createRoomRangeFormSchema(unit: TempUnit): z.ZodType<RoomRange, RoomRangeFields> {
  const message = `Enter a temperature between ${formatDegrees(MIN_ROOM_C, unit)} and ${formatDegrees(MAX_ROOM_C, unit)} °${unit}.`;
  const temperatureSchema = z
    .string()
    .transform((text) => Number(convertToCelsius(parseTypedNumber(text), unit).toFixed(2)))
    .pipe(z.number(message).min(MIN_ROOM_C, message).max(MAX_ROOM_C, message));

  return z
    .object({ lowest: temperatureSchema, highest: temperatureSchema })
    .transform(({ lowest, highest }) => ({ roomMinC: lowest, roomMaxC: highest }))
    .refine(({ roomMinC, roomMaxC }) => roomMinC < roomMaxC, {
      path: ['lowest'],
      error: 'Lowest must be below highest.',
    });
}

/** "16 to 24 °C". */
export function formatRoomRange(range: RoomRange, unit: TempUnit): string {
  const { lowest, highest } = getRoomRangeFields(range, unit);
  return `${lowest} to ${highest} °${unit}`;
}
