import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** Gives Android's map view its key, and tells the app whether the build has one. */
const withMapKey: ConfigPlugin = (config) => {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAP_KEY;
  const extra = { ...config.extra, hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) };
  return withPlugins({ ...config, extra }, [['react-native-maps', { androidGoogleMapsApiKey }]]);
};

export default withMapKey;
