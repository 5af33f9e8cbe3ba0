import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's Android database, which defaults to 6 MB. */
const withStorageLimit: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) => {
  if (!Number.isInteger(sizeMb) || sizeMb <= 0)
    throw new Error(`sizeMb must be a positive integer, received ${sizeMb}.`);
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
};

export default withStorageLimit;
