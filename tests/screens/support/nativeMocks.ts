import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-keyboard-controller',
  () => jest.requireActual('./mockPhone').keyboardController,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mockBottomSheet'));
jest.mock('react-native-audio-api', () => jest.requireActual('./mockAudioApi'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./mockPhone').netInfo);
jest.mock('expo-localization', () => jest.requireActual('./mockPhone').localization);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
