import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

export const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const SERVICE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'android.permission.WAKE_LOCK',
];

/** Declares the service of react-native-background-actions with a type, which Android 14+ requires. */
function addMonitoringService(manifest: AndroidManifest): AndroidManifest {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
  application.service = [
    ...otherServices,
    {
      $: {
        'android:name': SERVICE_NAME,
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice',
      },
    },
  ];
  return manifest;
}

const withMonitoringService: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, SERVICE_PERMISSIONS), (modConfig) => {
    modConfig.modResults = addMonitoringService(modConfig.modResults);
    return modConfig;
  });

export default withMonitoringService;
