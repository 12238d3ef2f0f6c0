import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName, TextVariant } from '@/constants/theme';

import { AppText } from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
  accessibilityLabel?: string;
}

/** A minor action: plain text with a full-size target. */
export function TextLink({
  label,
  onPress,
  color = 'accent',
  variant = 'caption',
  accessibilityLabel = label,
}: TextLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-75"
    >
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}
