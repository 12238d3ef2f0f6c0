import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible className="flex-row items-center gap-1.5">
      <Icon name="alert-circle-outline" color="hijack" size={16} />
      <AppText variant="caption" color="hijack" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
