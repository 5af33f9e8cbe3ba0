import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Debug builds need these to reach Metro and to show errors, so `android.blockedPermissions` cannot remove them. */
const DEBUG_ONLY_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

/** Writes the manifest that Gradle merges into release builds only. */
async function writeReleaseManifest(androidDirectory: string): Promise<void> {
  await AndroidConfig.Manifest.writeAndroidManifestAsync(
    path.join(androidDirectory, 'app/src/release/AndroidManifest.xml'),
    {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        queries: [],
        'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      },
    },
  );
}

const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeReleaseManifest(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);

export default withOfflineRelease;
