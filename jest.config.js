const shipsUncompiled = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@bugsnag',
  '@noble',
  '@?firebase',
  'standard-navigation',
  'uuid',
  'lucide-react-native',
  'react-error-boundary',
];

const fromApp = (file) => require.resolve(file, { paths: [`${__dirname}/mobile`] });

const onPlatform = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: fromApp('react-native-reanimated/jest/resolver.js'),
  roots: ['<rootDir>/mobile', '<rootDir>/dev/screen-tests'],
  testMatch,
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { configFile: fromApp('./babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!${shipsUncompiled.join('|')})`],
  setupFiles: [fromApp('react-native-gesture-handler/jestSetup')],
  setupFilesAfterEnv: ['<rootDir>/mobile/jest.setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [onPlatform('ios', ['**/*.test.[jt]s?(x)']), onPlatform('android', ['**/mobile/index.test.js'])],
};
