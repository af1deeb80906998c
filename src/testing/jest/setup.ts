import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./netInfo'));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
// expo-router's test library swaps in Reanimated's mock, whose values lack what Swipeable calls.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const unheard = { addListener() {}, removeListener() {} };
  const useSharedValue = (initial) =>
    new Proxy(mock.useSharedValue(initial), { get: (value, key) => unheard[key] ?? value[key] });
  return { ...mock, useSharedValue };
});
