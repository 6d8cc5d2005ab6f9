import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Furasira',
  slug: 'furasira-dev',
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', lang: 'fr' },
};

export default config;
