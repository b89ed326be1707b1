const path = require('node:path');

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/frontend/src'],
    testMatch: ['<rootDir>/tests/acceptance/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    setupFilesAfterEnv: ['<rootDir>/tests/acceptance/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/frontend/src/$1',
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/icons/$1.js`,
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
