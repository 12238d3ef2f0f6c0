import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';

const BOTTOM_MARGIN = 16;

interface FloatingActionsProps {
  /** Reports the height that the buttons cover, so that content can scroll clear of them. */
  onHeightChange: (height: number) => void;
}

export function FloatingActions({ onHeightChange }: FloatingActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height + BOTTOM_MARGIN)}
      className="absolute left-2 right-6 flex-row flex-wrap justify-end gap-2"
      style={{ bottom: BOTTOM_MARGIN }}
    >
      <Button variant="secondary" label={t('today.urge')} onPress={() => router.push('/urge')} />
      <Button
        variant="danger"
        icon="flash"
        label={t('today.hijack')}
        onPress={() => router.push('/hijack')}
      />
    </View>
  );
}
