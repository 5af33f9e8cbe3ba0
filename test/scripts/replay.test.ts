import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { synthesizeSignal } from '@/test/domain/breathing/syntheticSignal';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'replay-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInput(name: string, bytes: Uint8Array): string {
  const filePath = path.join(inputDirectory, name);
  writeFileSync(filePath, bytes);
  return filePath;
}

function writeSamples(name: string, samples: number[]): string {
  return writeInput(name, new Uint8Array(Int16Array.from(samples).buffer));
}

function runReplay(filePaths: string[]) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', 'scripts/replay.ts', ...filePaths], { encoding: 'utf8' });
}

it('prints one line of JSON per file, in order', () => {
  const breathingPath = writeSamples('breathing.i16', synthesizeSignal([{ durationSec: 4, bpm: 30 }]));
  const pausePath = writeSamples('pause.i16', synthesizeSignal([{ durationSec: 25, bpm: 0 }]));
  const { status, stdout } = runReplay([breathingPath, pausePath]);
  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    { file: breathingPath, breathTimesSec: [expect.closeTo(1, 0.5), expect.closeTo(3, 0.5)], events: [] },
    { file: pausePath, breathTimesSec: [], events: [{ type: 'apnea', raisedSec: 20, clearedSec: null }] },
  ]);
  expect(status).toBe(0);
});

it.each([
  ['a missing', () => path.join(inputDirectory, 'missing.i16'), 'no such file'],
  ['an empty', () => writeInput('empty.i16', new Uint8Array(0)), 'is empty'],
  ['an odd-length', () => writeInput('odd.i16', new Uint8Array(3)), 'length is odd'],
])('names %s file and exits with status 1', (_, createInput, expectedCause) => {
  const filePath = createInput();
  const { status, stderr } = runReplay([filePath]);
  expect(stderr).toContain(filePath);
  expect(stderr).toContain(expectedCause);
  expect(status).toBe(1);
});

it('prints the usage and exits with status 1 without a file', () => {
  expect(runReplay([])).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage') });
});
