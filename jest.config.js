const { compilerOptions } = require('./tsconfig.json');

const aliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

const PUBLISHED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-n',
  '@?expo',
  '@notifee',
  '@bacons',
  'standard-navigation',
  'd3-',
  'uuid',
];

const shared = {
  moduleNameMapper: {
    ...aliases,
    // Jest 29 misreads this package's export patterns.
    '^chrono-node/(\\w+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
    // Phones get its source, whose gestures become worklets; the compiled copy's do not.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
};

const renderedOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/rendered/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/rendered/support/setup.ts'],
});

module.exports = {
  // The default would leave one of two cores idle.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
    },
    renderedOn('ios'),
    renderedOn('android'),
  ],
};
