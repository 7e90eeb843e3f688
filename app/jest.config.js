import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import { WORKER_COUNT } from '../test/support/worker-count.ts';

/** Dependencies that are published only as ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  'nanoid',
  'tinybase',
  'temporal-',
  'color',
  'eventsource-parser',
  'i18next',
  'react-i18next',
  '@hookform',
];

function createProject({ watchPlugins: _watchPlugins, passWithNoTests: _passWithNoTests, ...preset }) {
  const [dependencyPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const platform = preset.haste.defaultPlatform;
  return {
    ...preset,
    rootDir: import.meta.dirname,
    testMatch: [`<rootDir>/test/**/*.test?(.${platform}).ts?(x)`],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-tests.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [dependencyPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`), ...otherPatterns],
  };
}

export default {
  projects: [iosPreset, androidPreset].map(createProject),
  maxWorkers: WORKER_COUNT,
  // With an empty cache, a file's first test also transforms the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
  // By default Jest warns of a leak if a worker takes more than 0.5 s to exit.
  workerGracefulExitTimeout: 30_000,
};
