import { findBundleProblems } from '@/scripts/build/bundleRules';

it.each(['/dev/index.ts', '/test/fakes/fakeNotifier.ts', '/scripts/replay.ts'])('rejects %s', (source) => {
  expect(findBundleProblems('ios', ['/index.ts', source])).toEqual([`ios: the bundle contains ${source}.`]);
});

it('accepts similar directory names elsewhere', () => {
  expect(findBundleProblems('ios', ['/index.ts', '/node_modules/library/dev/index.js', '/devices/a.ts'])).toEqual([]);
});

it('rejects a source map in another path format', () => {
  expect(findBundleProblems('ios', ['index.ts', 'dev/index.ts'])).toHaveLength(1);
});
