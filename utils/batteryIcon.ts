const BATTERY_ICONS = ['battery-empty', 'battery-quarter', 'battery-half', 'battery-three-quarters', 'battery-full'];

export function getBatteryIcon(percent: number | null): string {
  return BATTERY_ICONS[Math.round(((percent ?? 0) / 100) * (BATTERY_ICONS.length - 1))];
}
