import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS } from '@/constants/motion';
import { useRequiredContext } from '@/lib/services/useRequiredContext';
import { useIsAppHidden } from '@/lib/stores/deviceState';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4_500;

const APPEARANCES = {
  success: { icon: 'checkmark-circle-outline', tone: 'success' },
  error: { icon: 'alert-circle-outline', tone: 'hijack' },
} as const;

interface ToastProps {
  message: string;
  kind: keyof typeof APPEARANCES;
}

type ShowToast = (message: string, kind?: ToastProps['kind']) => void;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({ message, kind }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { icon, tone } = APPEARANCES[kind];
  const isAppHidden = useIsAppHidden();
  useAnnouncement(message);

  // A message can quote the member, and a toast is drawn above the privacy cover.
  if (isAppHidden) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 mt-3" style={{ top: insets.top }}>
      <Animated.View entering={FadeIn.duration(DURATIONS_MS.quick)}>
        <Card role="alert" accessible tone={tone} className="flex-row items-center">
          <Icon name={icon} color={tone} />
          <AppText className="flex-1">{message}</AppText>
        </Card>
      </Animated.View>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
