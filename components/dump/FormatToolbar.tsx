import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';

/** The editor's action names. */
const TEXT_FORMATS = ['bold', 'heading2', 'unorderedList', 'orderedList'] as const;

export type TextFormat = (typeof TEXT_FORMATS)[number];

interface FormatToolbarProps {
  activeFormats: unknown[];
  onToggle: (format: TextFormat) => void;
  trailing: ReactNode;
}

export function FormatToolbar({
  activeFormats,
  onToggle,
  trailing,
}: FormatToolbarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-1 px-4 py-1.5">
        {TEXT_FORMATS.map((format) => {
          const isActive = activeFormats.includes(format);
          const color = isActive ? 'background' : 'textSecondary';
          return (
            <Pressable
              key={format}
              role="switch"
              aria-label={t(`dump.formats.${format}`)}
              aria-checked={isActive}
              onPress={() => onToggle(format)}
              className={`h-11 w-11 items-center justify-center rounded-icon active:opacity-75 ${isActive ? 'bg-dump' : 'bg-surface'}`}
            >
              {format === 'unorderedList' ? (
                <Icon name="list" color={color} />
              ) : (
                <AppText variant="button" color={color}>
                  {t(`dump.formatGlyphs.${format}`)}
                </AppText>
              )}
            </Pressable>
          );
        })}
        <View className="flex-1 items-end">{trailing}</View>
      </View>
    </View>
  );
}
