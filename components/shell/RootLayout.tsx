import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/shared/Toast';
import { COLORS } from '@/constants/theme';
import { ClockProvider } from '@/lib/stores/clock';

import { SessionGate } from './SessionGate';
import { SplashView } from './SplashView';
import { useAppFonts } from './useAppFonts';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return <SplashView />;

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <ThemeProvider value={NAVIGATION_THEME}>
        <KeyboardProvider>
          <ClockProvider>
            <ToastProvider>
              <SessionGate />
            </ToastProvider>
          </ClockProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
