import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

function project({ watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SCRIPTS];
  const babel = {
    ...options,
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...preset,
    // Vitest runs the `.test.ts` files. These need React Native.
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, [SCRIPTS]: [transformer, babel] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-nati|@react-navigation|@?expo|@gorhom|reanimated|nanoid|standard-navigation))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // The sources that Metro takes. In the CommonJS builds, worklets capture all of React Native.
      '^reanimated-color-picker$': 'reanimated-color-picker/lib/src',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/testing/native-parts.tsx',
    ],
  };
}

export default { projects: [project(ios), project(android)], testTimeout: 240_000 };
