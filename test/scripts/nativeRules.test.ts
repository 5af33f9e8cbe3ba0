import type { NativeProject } from '@/scripts/build/nativeProject';
import { findNativeProblems } from '@/scripts/build/nativeRules';

// `npm run check:prebuild` covers the project that meets every rule.
const manifest = { manifest: { application: [{ $: { 'android:name': '.MainApplication' } }] } };
const unconfiguredProject = {
  android: {
    mainManifest: manifest,
    releaseManifest: manifest,
    gradleProperties: 'android.enableShrinkResourcesInReleaseBuilds=true',
    resourcePaths: [],
    linkedPackages: [],
  },
  ios: {
    infoPlist: { NSMicrophoneUsageDescription: 'Text' },
    entitlements: { 'aps-environment': 'development' },
    xcodeProject: '',
    sourceFileNames: ['pulse.wav'],
    linkedPackages: [],
  },
} as unknown as NativeProject;

it.each([
  'Android: expected the permission WAKE_LOCK.',
  'Android: expected RECORD_AUDIO to be removed.',
  'Android: expected INTERNET to be removed in release builds.',
  'Android: expected a service of type connectedDevice.',
  'Android: expected allowBackup to be false.',
  'Android: expected resource shrinking to be off.',
  'Android: expected the sound wake.wav.',
  'iOS: expected the background mode bluetooth-central.',
  'iOS: expected no NSMicrophoneUsageDescription.',
  'iOS: expected no push entitlement.',
  'iOS: expected the sound pulse.wav.',
  'iOS: expected the alarm module to be linked.',
])('reports "%s"', (expectedProblem) => {
  expect(findNativeProblems(unconfiguredProject)).toContain(expectedProblem);
});
