const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'sonner-native',
  '@shopify/flash-list',
]

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'plugins', 'lint'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: './src/testing/environment.js',
  setupFiles: ['./src/testing/nativeModules.js'],
  testTimeout: 120_000,
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/empty.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
}
