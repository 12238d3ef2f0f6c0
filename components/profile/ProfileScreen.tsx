import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportRow } from '@/components/account/ExportRow';
import { SignOutButton } from '@/components/account/SignOutButton';
import { AppLockRow } from '@/components/appLock/AppLockRow';
import { SubscriptionCard } from '@/components/paywall/SubscriptionCard';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow, RowDivider } from '@/components/shared/ListRow';
import { TabTitle } from '@/components/shared/NavigationHeader';
import { Section } from '@/components/shared/Section';
import { TabScreen } from '@/components/shared/TabScreen';

import { IdentityCard } from './IdentityCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen tone="evening">
      <TabTitle title={t('profile.title')} />
      <View className="gap-2.5">
        <IdentityCard />
        <Card isFlush>
          <ListRow
            icon="heart-outline"
            tone="insight"
            title={t('safety.link')}
            subtitle={t('safety.linkHint')}
            onPress={() => router.push('/support')}
          />
        </Card>
      </View>
      <Section title={t('profile.reminders')}>
        <ReminderSettings />
      </Section>
      <Section title={t('profile.subscription')}>
        <SubscriptionCard />
      </Section>
      <Section title={t('profile.privacy')}>
        <Card isFlush>
          <AppLockRow />
          <RowDivider />
          <ExportRow />
          <RowDivider />
          <ListRow
            icon="download-outline"
            tone="evening"
            title={t('restore.link')}
            subtitle={t('restore.linkHint')}
            onPress={() => router.push('/restore')}
          />
          <RowDivider />
          <ListRow
            icon="document-text-outline"
            tone="evening"
            title={t('profile.privacyNotice')}
            onPress={() => router.push('/privacy')}
          />
        </Card>
      </Section>
      <View className="gap-2.5">
        <SignOutButton />
        <Button
          variant="dangerText"
          label={t('account.deletion.link')}
          onPress={() => router.push('/delete-account')}
        />
      </View>
    </TabScreen>
  );
}
