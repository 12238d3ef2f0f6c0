import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardLink } from '@/components/shared/CardLink';
import { IconButton } from '@/components/shared/IconButton';
import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { containsSelfHarmPhrase } from '@/lib/domain/safety';

import { CrisisContactButtons } from './CrisisContacts';

/** The check waits for a pause in typing, so that a long dump is not scanned on every keystroke. */
const CHECK_DELAY_MS = 400;

interface SafetyCardProps {
  text: string;
  /** Shows one line that leads to the contacts, where the keyboard leaves no room for them. */
  isCondensed?: boolean;
}

/** Offers crisis contacts while `text` contains a self-harm phrase. It never blocks anything. */
export function SafetyCard({ text, isCondensed = false }: SafetyCardProps): ReactNode {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const [hasPhrase, setHasPhrase] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasPhrase(containsSelfHarmPhrase(text)), CHECK_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  const isVisible = hasPhrase && !isDismissed;
  useAnnouncement(isVisible ? t('safety.cardMessage') : undefined);

  if (!isVisible) return null;
  if (isCondensed) {
    return (
      <Card isDense tone="insight">
        <CardLink label={t('safety.condensedLink')} onPress={() => router.push('/support')} />
      </Card>
    );
  }
  return (
    <Card tone="insight">
      <View className="flex-row items-start gap-2">
        <AppText className="flex-1">{t('safety.cardMessage')}</AppText>
        <IconButton icon="close" label={t('safety.dismiss')} onPress={() => setIsDismissed(true)} />
      </View>
      <CrisisContactButtons />
    </Card>
  );
}
