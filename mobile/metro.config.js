import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(dirname(fileURLToPath(import.meta.url)));

// EXPO_PUBLIC_ settings are inlined into cached modules. Without this, a real build could reuse the demo's.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
    .sort(),
);

export default config;
