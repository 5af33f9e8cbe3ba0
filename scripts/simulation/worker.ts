import { simulateNight, type NightResult } from './night';

export interface WorkerJob {
  seeds: number[];
  durationMs: number;
}

async function runJob({ seeds, durationMs }: WorkerJob): Promise<void> {
  const results: NightResult[] = [];
  for (const seed of seeds) results.push(await simulateNight(seed, durationMs));
  process.send?.(results, () => process.disconnect());
}

process.once('message', (job: WorkerJob) => void runJob(job));
