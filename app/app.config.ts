import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Furasira', slug: 'furasira', platforms: ['android', 'ios'] };

export default config;
