import type { TempUnit } from './settings';

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  return unit === 'C' ? tempC : tempC * 1.8 + 32;
}

export function convertToCelsius(temperature: number, unit: TempUnit): number {
  return unit === 'C' ? temperature : (temperature - 32) / 1.8;
}
