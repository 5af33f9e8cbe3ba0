// The provisional GATT profile. docs/mat-protocol.md is its specification for firmware.

export const MAT_SERVICE_UUID = 'b15e0001-0399-4642-b516-718ac4c1dad0';
/** Notify: one or more little-endian int16 samples, oldest first. */
export const BREATH_CHARACTERISTIC_UUID = 'b15e0002-0399-4642-b516-718ac4c1dad0';
/** Notify: the fields of `STATUS_OFFSETS`, once a second. */
export const STATUS_CHARACTERISTIC_UUID = 'b15e0003-0399-4642-b516-718ac4c1dad0';

export const DEVICE_INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';
export const FIRMWARE_REVISION_CHARACTERISTIC_UUID = '00002a26-0000-1000-8000-00805f9b34fb';

export const SAMPLE_BYTE_COUNT = 2;

/** Bytes beyond this length are reserved and ignored. */
export const STATUS_BYTE_COUNT = 7;
export const STATUS_OFFSETS = {
  /** uint8: 0 or 1. */
  presence: 0,
  /** uint8. */
  motion: 1,
  /** Little-endian uint16: dB × `SOUND_SCALE`. */
  sound: 2,
  /** Little-endian int16: °C × `TEMPERATURE_SCALE`. */
  temperature: 4,
  /** uint8: 0 to 100. */
  battery: 6,
} as const;
export const SOUND_SCALE = 10;
export const TEMPERATURE_SCALE = 100;
