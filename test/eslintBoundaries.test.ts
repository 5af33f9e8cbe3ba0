import { execFileSync } from 'node:child_process';

const CASES = [
  ['domain/time.ts', "export { View } from 'react-native';", 'no-restricted-imports'],
  ['domain/time.ts', 'export const now = Date.now();', 'no-restricted-syntax'],
  ['domain/time.ts', 'setTimeout(() => {}, 1);', 'no-restricted-syntax'],
  ['services/createServices.ts', "export { File } from 'expo-file-system';", 'no-restricted-imports'],
  [
    'services/mat/matService.ts',
    "export { createAlarmService } from '@/services/alarms/alarmService';",
    'no-restricted-paths',
  ],
  ['app/home.tsx', "export { matCollection } from '@/services/mat/matRepository';", 'no-restricted-imports'],
  ['app/home.tsx', "export { createBleMatLink } from '@/adapters/matLink/bleMatLink';", 'no-restricted-imports'],
  ['app/home.tsx', "export const color = '#ff0000';", 'no-restricted-syntax'],
  ['app/home.tsx', "export { Modal } from 'react-native';", 'no-restricted-imports'],
  ['adapters/types.ts', 'export const isDevelopment = __DEV__;', 'no-restricted-syntax'],
  ['index.ts', "export { createDevApp } from './dev/createDevApp';", 'no-restricted-imports'],
];

// ESLint loads its configuration with import(), which Jest's module sandbox does not support.
const LINT_SCRIPT = `
  const eslint = new (require('eslint').ESLint)();
  Promise.all(JSON.parse(process.argv[1]).map(([filePath, code]) => eslint.lintText(code, { filePath })))
    .then((results) => console.log(JSON.stringify(results.map(([{ messages }]) => messages.map(({ ruleId }) => ruleId)))));
`;

let ruleIdsByCase;
beforeAll(() => {
  ruleIdsByCase = JSON.parse(
    execFileSync(process.execPath, ['-e', LINT_SCRIPT, JSON.stringify(CASES)], { encoding: 'utf8' }),
  );
});

test.each(CASES.map((testCase, index) => [...testCase, index]))(
  '%s may not contain: %s',
  (_file, _code, ruleName, index) => {
    expect(ruleIdsByCase[index]).toContainEqual(expect.stringContaining(ruleName));
  },
);
