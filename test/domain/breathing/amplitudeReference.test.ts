import { createAmplitudeReference, type AmplitudeReference } from '@/domain/breathing/amplitudeReference';

function addSteadyCycles(reference: AmplitudeReference, count: number, amplitude: number): void {
  for (let index = 0; index < count; index += 1) reference.addBreath(amplitude, 1.5);
}

function addMovementCycles(reference: AmplitudeReference, count: number): void {
  for (let index = 0; index < count; index += 1) reference.addBreath(12_000, index % 2 === 0 ? 0.5 : 2);
}

function createTrainedReference(amplitude: number): AmplitudeReference {
  const reference = createAmplitudeReference();
  addSteadyCycles(reference, 100, amplitude);
  return reference;
}

it('ignores a burst of movement', () => {
  const reference = createTrainedReference(2000);
  addMovementCycles(reference, 60);
  expect(reference.getAmplitude()).toBe(2000);
});

it('stays within three times the steady amplitude during a long movement', () => {
  const reference = createTrainedReference(1000);
  addMovementCycles(reference, 2000);
  expect(reference.getAmplitude()).toBe(3000);
});

it('does not take a regular cycle above 16,000 counts for steady breathing', () => {
  const reference = createTrainedReference(1000);
  addSteadyCycles(reference, 60, 30_000);
  expect(reference.getAmplitude()).toBe(1000);
});

it('ignores a shallow stretch', () => {
  const reference = createTrainedReference(4000);
  addSteadyCycles(reference, 60, 1500);
  expect(reference.getAmplitude()).toBe(4000);
});

it('follows a lasting fall in amplitude', () => {
  const reference = createTrainedReference(4000);
  addSteadyCycles(reference, 200, 1500);
  expect(reference.getAmplitude()).toBe(1500);
});

it('follows a stronger steady signal within 40 breaths', () => {
  const reference = createTrainedReference(2000);
  addSteadyCycles(reference, 40, 6000);
  expect(reference.getAmplitude()).toBe(5400);
});

it('takes the larger cycles after a shallow start', () => {
  const reference = createAmplitudeReference();
  addSteadyCycles(reference, 14, 2000);
  addSteadyCycles(reference, 6, 4000);
  expect(reference.getAmplitude()).toBe(4000);
});

describe('isProvisional', () => {
  it('is true after a start with only movement', () => {
    const reference = createAmplitudeReference();
    addMovementCycles(reference, 20);
    expect(reference.isProvisional()).toBe(true);
  });

  it('is false once breathing has been steady', () => {
    const reference = createAmplitudeReference();
    addSteadyCycles(reference, 5, 4000);
    addMovementCycles(reference, 20);
    expect(reference.isProvisional()).toBe(false);
  });

  it('is false after more than 100 irregular cycles', () => {
    const reference = createAmplitudeReference();
    addMovementCycles(reference, 101);
    expect(reference.isProvisional()).toBe(false);
  });
});
