const alias = { '^@/(.*)$': '<rootDir>/$1' };

// Skia's browser build runs in Node too, so every test paints real pixels.
const skiaInNode = {
  '^@/render/skia$': '<rootDir>/render/skia.web.ts',
  '^@shopify/react-native-skia/lib/module/(.*)$': '@shopify/react-native-skia/lib/commonjs/$1',
};

const shared = {
  moduleNameMapper: { ...skiaInNode, ...alias },
  setupFilesAfterEnv: ['<rootDir>/tests/support/loadSkia.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|p-limit|yocto-queue|fast-check|pure-rand))',
  ],
};

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.native\\.test\\.ts$'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.native.test.ts'],
    },
  ],
};
