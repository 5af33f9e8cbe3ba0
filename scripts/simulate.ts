import { fork } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { HOUR_MS, SECOND_MS } from '@/domain/time';

import type { NightResult } from './simulation/night';
import type { WorkerJob } from './simulation/worker';

const USAGE = 'Usage: npm run simulate -- [--nights 1000] [--seed 1] [--hours 2] [--workers 2]';

const optionsSchema = z.object({
  nights: z.coerce.number().int().positive().default(1000),
  /** The seed of the first night. Each further night takes the next integer. */
  seed: z.coerce.number().int().default(1),
  hours: z.coerce.number().positive().default(2),
  workers: z.coerce.number().int().positive().default(2),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({ options: { nights: option, seed: option, hours: option, workers: option } });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

/** Virtual time replaces the global timers, so nights run in parallel only in separate processes. */
function runWorker(job: WorkerJob): Promise<NightResult[]> {
  return new Promise((resolve, reject) => {
    const worker = fork(path.join(__dirname, 'simulation', 'worker.ts'), { serialization: 'advanced' });
    worker.once('message', (results: NightResult[]) => resolve(results));
    worker.once('close', (exitCode) => reject(new Error(`A worker exited with code ${exitCode} and no result.`)));
    worker.send(job);
  });
}

function printSummary(results: readonly NightResult[]): void {
  const sumBy = (getValue: (result: NightResult) => number): number =>
    results.reduce((sum, result) => sum + getValue(result), 0);
  const faultNames = [...new Set(results.flatMap(({ faultCounts }) => Object.keys(faultCounts)))].sort();
  console.table({
    ...Object.fromEntries(
      faultNames.map((name) => [`Fault: ${name}`, sumBy(({ faultCounts }) => faultCounts[name] ?? 0)]),
    ),
    Sessions: sumBy(({ sessionCount }) => sessionCount),
    'Pauses due an alarm': sumBy(({ duePauseCount }) => duePauseCount),
    'Latest apnea alarm (ms)': Math.max(...results.map(({ maxApneaLatencyMs }) => maxApneaLatencyMs)),
  });
}

async function runSimulation(): Promise<void> {
  const { nights, seed, hours, workers } = readOptions();
  const startMs = performance.now();
  const seeds = Array.from({ length: nights }, (_value, index) => seed + index);
  const jobs = Array.from({ length: Math.min(workers, nights) }, (_value, workerIndex) => ({
    seeds: seeds.filter((_seed, index) => index % workers === workerIndex),
    durationMs: hours * HOUR_MS,
  }));
  const results = (await Promise.all(jobs.map(runWorker))).flat().sort((first, second) => first.seed - second.seed);

  const failedResults = results.filter(({ violations }) => violations.length > 0);
  for (const result of failedResults) console.log(`Seed ${result.seed}\n  ${result.violations.join('\n  ')}`);
  printSummary(results);
  const elapsedSec = Math.round((performance.now() - startMs) / SECOND_MS);
  console.log(`${failedResults.length} of ${nights} nights of ${hours} h failed, in ${elapsedSec} s.`);
  if (failedResults.length > 0) process.exitCode = 1;
}

runSimulation().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
