import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { getTint } from '@/constants/theme';

const SCRIM_COLORS = [getTint('background', 0), getTint('background', 0.95)] as const;
const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

interface FloatingActionsProps {
  /** Reports the height that the buttons cover, so that content can scroll clear of them. */
  onHeightChange: (height: number) => void;
}

export function FloatingActions({ onHeightChange }: FloatingActionsProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 flex-row flex-wrap justify-end gap-2 pb-4 pr-6 pt-6"
      style={styles.container}
    >
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45]} style={styles.scrim} />
      <Button
        variant="secondary"
        label={t('today.urge')}
        className="px-4"
        onPress={() => router.push('/urge')}
      />
      <Button
        variant="danger"
        icon={isCompact ? undefined : 'flash'}
        label={t('today.hijack')}
        className="px-4"
        onPress={() => router.push('/hijack')}
      />
    </View>
  );
}
