import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Routes that open over the tabs. Every route that reads the journal must be in one of these lists. */
const PUSHED_ROUTES = [
  'rituals/[id]',
  'insights/index',
  'insights/[id]',
  'insights/entries',
  'plans',
  'triggers',
  'restore',
  'delete-account',
];
const MODAL_ROUTES = [
  'hijack',
  'hijacks/[id]',
  'dump',
  'urge',
  'urges/[id]',
  'plan',
  'custom-ritual',
  'walkthrough/[id]',
  'paywall',
  'about-you',
];

interface RootStackProps {
  stage: 'signedOut' | 'onboarding' | 'member';
}

export function RootStack({ stage }: RootStackProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // A native modal would cover the sheets, the toast and the privacy cover, so these only animate like one.
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    // iOS 26 would otherwise read a drag on the seek bar as a swipe back.
    fullScreenGestureEnabled: false,
  } as const;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="(auth)/welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="(onboarding)/onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(tabs)" />
        {PUSHED_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={modalOptions} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}
