import * as fc from 'fast-check';

import { encodeBreathPacket, encodeStatusPacket } from '@/dev/mat/packetEncoder';
import { decodeBreathPacket, decodeStatusPacket } from '@/domain/mat/packetDecoder';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const int16Arbitrary = fc.integer({ min: -0x8000, max: 0x7fff });
const statusArbitrary = fc.record(
  {
    isPresent: fc.boolean(),
    motionLevel: fc.nat(255),
    soundDb: fc.nat(0xffff).map((value) => value / 10),
    tempC: int16Arbitrary.map((value) => value / 100),
    batteryPercent: fc.nat(100),
  },
  { noNullPrototype: true },
);

const parseHex = (hex: string) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

describe('a breath packet', () => {
  test('decodes as in the protocol’s example', () => {
    expect(decodeBreathPacket(parseHex('30 F8 00 00 DC 05'))).toEqual([-2000, 0, 1500]);
  });

  test('round-trips any samples', () => {
    fc.assert(
      fc.property(fc.array(int16Arbitrary, { minLength: 1 }), (samples) => {
        expect(decodeBreathPacket(encodeBreathPacket(samples))).toEqual(samples);
      }),
    );
  });

  test('is dropped exactly if it is empty or has an odd length', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        expect(decodeBreathPacket(bytes) === null).toBe(bytes.length === 0 || bytes.length % 2 === 1);
      }),
    );
  });
});

describe('a status packet', () => {
  test('decodes as in the protocol’s example', () => {
    expect(decodeStatusPacket(parseHex('01 0C 59 01 94 07 52'))).toEqual({
      isPresent: true,
      motionLevel: 12,
      soundDb: 34.5,
      tempC: 19.4,
      batteryPercent: 82,
    });
  });

  test('round-trips any status, whatever bytes follow it', () => {
    fc.assert(
      fc.property(statusArbitrary, fc.uint8Array(), (status, extraBytes) => {
        expect(decodeStatusPacket(Uint8Array.of(...encodeStatusPacket(status), ...extraBytes))).toEqual(status);
      }),
    );
  });

  test('is dropped if it has fewer than 7 bytes', () => {
    fc.assert(
      fc.property(statusArbitrary, fc.nat(6), (status, byteCount) => {
        expect(decodeStatusPacket(encodeStatusPacket(status).subarray(0, byteCount))).toBeNull();
      }),
    );
  });

  test.each([
    ['presence is 2', '02 0C 59 01 94 07 52'],
    ['battery is 101', '01 0C 59 01 94 07 65'],
  ])('is dropped if %s', (_reason, hex) => {
    expect(decodeStatusPacket(parseHex(hex))).toBeNull();
  });
});
