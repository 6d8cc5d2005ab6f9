import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the build's settings to app.json. */
export default function withBuildSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAP_KEY;
  return {
    ...config,
    extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
}
