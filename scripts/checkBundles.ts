import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems } from './build/bundleRules';
import { PROJECT_ROOT, runCheck, runExpoBinary } from './build/expoCli';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

// Command-line arguments are passed on to `expo export`.
void runCheck('bundles', async (outputDirectory) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoBinary(
    'cli',
    ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory, ...process.argv.slice(2)],
    PROJECT_ROOT,
  );

  const metadata: ExportMetadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.flatMap((platform) => {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const sizeMb = (statSync(bundlePath).size / BYTES_PER_MB).toFixed(2);
    console.log(`${platform}: ${sizeMb} MB (${path.extname(bundlePath)}), ${sources.length} modules`);
    return findBundleProblems(platform, sources);
  });
});
