module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/tests/integration/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/tests/integration/support/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!\\.pnpm|(jest-)?react-native|@react-native|@react-navigation|@shopify|@zxing|uuid|standard-navigation)',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  testTimeout: 60_000,
};
