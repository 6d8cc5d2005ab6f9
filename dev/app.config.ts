import release from '@furasira/app/app.json' with { type: 'json' };
import type { ExpoConfig } from 'expo/config';

// The release's permissions and plugins, with its paths as they are seen from here.
const shared = JSON.parse(JSON.stringify(release.expo).replaceAll('"./', '"../app/')) as ExpoConfig;

const config: ExpoConfig = {
  ...shared,
  slug: 'furasira-dev',
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', lang: 'fr', favicon: '../app/assets/splash.png' },
};

export default config;
