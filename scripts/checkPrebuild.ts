import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runCheck, runExpoBinary } from './build/expoCli';
import { readNativeProject } from './build/nativeProject';
import { findNativeProblems } from './build/nativeRules';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

// Prebuild runs in a copy, so that existing android/ and ios/ directories are neither read nor changed.
void runCheck('prebuild', async (projectCopy) => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'), 'junction');
  runExpoBinary('cli', ['prebuild', '--no-install'], projectCopy);
  return findNativeProblems(await readNativeProject(projectCopy));
});
