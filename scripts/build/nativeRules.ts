import { AndroidConfig } from 'expo/config-plugins';

import { getSoundFileName } from '@/adapters/alarmOutput/alarmSignals';
import { SERVICE_NAME } from '@/plugins/withMonitoringService';

import { COMPOSITIONS } from '../sounds/compositions';
import type { NativeProject } from './nativeProject';

type Rule = [expectation: string, isMet: boolean];

const ALARM_MODULE_PACKAGE = 'alarm-output';
const SOUND_FILE_NAMES = (Object.keys(COMPOSITIONS) as (keyof typeof COMPOSITIONS)[]).map(getSoundFileName);
const REQUIRED_ANDROID_PERMISSIONS = [
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

/** Returns the attributes of the `uses-permission` element for `android.permission.<name>`. */
function findPermission(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  name: string,
): Record<string, string | undefined> | undefined {
  return manifest['uses-permission']?.find(({ $ }) => $['android:name'] === `android.permission.${name}`)?.$;
}

function getAndroidRules(android: NativeProject['android']): Rule[] {
  const { mainManifest, releaseManifest, gradleProperties, resourcePaths, linkedPackages } = android;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  const service = application.service?.find(({ $ }) => $['android:name'] === SERVICE_NAME);
  const isRemoved = (manifest: typeof mainManifest, name: string): boolean =>
    findPermission(manifest, name)?.['tools:node'] === 'remove';
  const isRequested = (name: string): boolean =>
    findPermission(mainManifest, name) !== undefined && !isRemoved(mainManifest, name);

  return [
    ...REQUIRED_ANDROID_PERMISSIONS.map((name): Rule => [`the permission ${name}`, isRequested(name)]),
    [
      'neverForLocation on BLUETOOTH_SCAN',
      findPermission(mainManifest, 'BLUETOOTH_SCAN')?.['android:usesPermissionFlags'] === 'neverForLocation',
    ],
    ['RECORD_AUDIO to be removed', isRemoved(mainManifest, 'RECORD_AUDIO')],
    ['INTERNET to be removed in release builds', isRemoved(releaseManifest, 'INTERNET')],
    ['INTERNET in debug builds', isRequested('INTERNET')],
    ['a service of type connectedDevice', service?.$['android:foregroundServiceType'] === 'connectedDevice'],
    ['allowBackup to be false', application.$['android:allowBackup'] === 'false'],
    ['AsyncStorage_db_size_in_MB to be 256', /^AsyncStorage_db_size_in_MB=256$/m.test(gradleProperties)],
    // The sounds and the icon are looked up by name, so the shrinker would consider them unused.
    ['resource shrinking to be off', !/^android\.enableShrinkResourcesInReleaseBuilds=true$/m.test(gradleProperties)],
    ['the notification icon', resourcePaths.includes('drawable-xxhdpi/notification_icon.png')],
    ...SOUND_FILE_NAMES.map((name): Rule => [`the sound ${name}`, resourcePaths.includes(`raw/${name}`)]),
    ['the alarm module to be linked', linkedPackages.includes(ALARM_MODULE_PACKAGE)],
  ];
}

function getIosRules(ios: NativeProject['ios']): Rule[] {
  const { infoPlist, entitlements, xcodeProject, sourceFileNames, linkedPackages } = ios;
  const backgroundModes: unknown[] = Array.isArray(infoPlist.UIBackgroundModes) ? infoPlist.UIBackgroundModes : [];

  return [
    ...['bluetooth-central', 'audio'].map((mode): Rule => [
      `the background mode ${mode}`,
      backgroundModes.includes(mode),
    ]),
    ...['NSAlarmKitUsageDescription', 'NSBluetoothAlwaysUsageDescription'].map((key): Rule => [
      key,
      Boolean(infoPlist[key]),
    ]),
    ['no NSMicrophoneUsageDescription', !('NSMicrophoneUsageDescription' in infoPlist)],
    ['the time-sensitive entitlement', entitlements['com.apple.developer.usernotifications.time-sensitive'] === true],
    ['no push entitlement', !('aps-environment' in entitlements)],
    ...SOUND_FILE_NAMES.map((name): Rule => [
      `the sound ${name}`,
      sourceFileNames.includes(name) && xcodeProject.includes(`${name} in Resources`),
    ]),
    ['the alarm module to be linked', linkedPackages.includes(ALARM_MODULE_PACKAGE)],
  ];
}

function describeUnmetRules(platformName: string, rules: Rule[]): string[] {
  return rules.filter(([, isMet]) => !isMet).map(([expectation]) => `${platformName}: expected ${expectation}.`);
}

export function findNativeProblems({ android, ios }: NativeProject): string[] {
  return [...describeUnmetRules('Android', getAndroidRules(android)), ...describeUnmetRules('iOS', getIosRules(ios))];
}
