const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  // Metro bundles the sheet's source too; the worklets of its CommonJS build capture whole modules.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    untransformedPackages.replace('(?!(', '(?!(@gorhom|lucide-react-native|'),
    ...otherIgnorePatterns,
  ],
  // The default leaves a core idle, which halves the speed on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  clearMocks: true,
  testTimeout: 120_000,
};
