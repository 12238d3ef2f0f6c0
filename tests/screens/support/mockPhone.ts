import { AppState, Dimensions } from 'react-native';
import { create } from 'zustand';

/** The system state that the mocked native modules report. */
export const phone = create(() => ({
  appState: 'active',
  isConnected: true,
  isKeyboardVisible: false,
  isMotionReduced: false,
  uses24hourClock: true,
  /** 1 is Sunday and 2 is Monday. */
  firstWeekday: 2,
  regionCode: 'GB',
  width: 390,
  fontScale: 1,
}));

export const netInfo = {
  configure: jest.fn(),
  useNetInfo: () => ({ isConnected: phone((state) => state.isConnected) }),
};

export const keyboardController = {
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: (selectValue) => selectValue({ isVisible: phone.getState().isKeyboardVisible }),
};

export const localization = {
  useCalendars: () => [phone.getState()],
  useLocales: () => [phone.getState()],
};

export function resetPhone(overrides) {
  phone.setState({ ...phone.getInitialState(), ...overrides });
  const { width, fontScale } = phone.getState();
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  Object.defineProperty(AppState, 'currentState', { get: () => phone.getState().appState });
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: phone.subscribe(({ appState }, previous) => {
      if (appState !== previous.appState) listener(appState);
    }),
  }));
}
