import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full bg-textPrimary/5 active:opacity-75"
    >
      <Icon name={icon} color="textPrimary" />
    </Pressable>
  );
}
