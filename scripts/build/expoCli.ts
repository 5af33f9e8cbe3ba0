import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs a binary of `expo` offline and returns its standard output. Throws if it exits with an error. */
export function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/expo/bin', binaryName), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs `findProblems` in a temporary directory, prints the result and sets the exit code. */
export async function runCheck(
  checkName: string,
  findProblems: (temporaryDirectory: string) => Promise<string[]>,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), `lulltide-${checkName}-`));
  try {
    const problems = await findProblems(temporaryDirectory);
    problems.forEach((problem) => console.error(`- ${problem}`));
    console.log(`check:${checkName} ${problems.length === 0 ? 'passed' : 'failed'}`);
    process.exitCode = problems.length === 0 ? 0 : 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
