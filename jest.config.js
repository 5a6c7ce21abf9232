const shippedAsModules = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@reduxjs',
  'react-redux',
  'immer',
  '@shopify/flash-list',
  '@bugsnag',
  'supercluster',
  'kdbush'
]

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,

  testMatch: ['<rootDir>/{app,components,hooks,lib,utils}/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/lib/testing/setup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/lib/testing/stylesheet.js',
    '^@/(.*)$': '<rootDir>/$1'
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${shippedAsModules.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
})

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4)
}
