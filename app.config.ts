import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Plumbleaf',
  slug: 'plumbleaf',
  version: '0.1.0',
  platforms: ['ios', 'android'],
};

export default config;
