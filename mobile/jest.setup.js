// Under Jest there is no native side. These are the mocks that the libraries themselves ship for that.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
