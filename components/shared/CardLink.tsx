import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface CardLinkProps {
  label: string;
  onPress: () => void;
}

/** The link that ends a `Card`. Negative margins keep its 44 pt target from adding height. */
export function CardLink({ label, onPress }: CardLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-2.5 min-h-11 flex-row items-center justify-between gap-2 active:opacity-75"
    >
      <AppText color="accent" className="shrink">
        {label}
      </AppText>
      <Icon name="chevron-forward" color="textTertiary" size={18} />
    </Pressable>
  );
}
