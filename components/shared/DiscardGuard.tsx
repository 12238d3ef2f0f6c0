import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  isActive: boolean;
  /** Runs first. If it resolves to true, the screen is left without the question. */
  trySave?: () => Promise<boolean>;
}

/** While `isActive`, asks before the screen is left by any means, including the back gesture. */
export function DiscardGuard({ isActive, trySave }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, async ({ data }) => {
    if (await trySave?.()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...t('common.discard', { returnObjects: true })}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
