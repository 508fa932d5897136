import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Listing Photos',
  slug: 'listing-photos',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
