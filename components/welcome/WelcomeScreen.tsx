import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/shared/AppText';
import { BrandMark } from '@/components/shared/BrandMark';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useAction } from '@/components/shared/useAction';
import { useServices } from '@/lib/services/services';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { apple, auth } = useServices();

  const signIn = useAction(async () => {
    const credential = await apple.requestCredential();
    if (credential) await auth.signIn(credential);
  }, t('welcome.signInFailed'));

  return (
    <Screen
      tone="accent"
      footer={
        <>
          {signIn.isRunning ? (
            <Button
              variant="secondary"
              label={t('welcome.signingIn')}
              isBusy
              onPress={signIn.run}
            />
          ) : (
            <apple.SignInButton onPress={signIn.run} />
          )}
          <LegalLinks />
        </>
      }
    >
      <View className="grow items-center justify-center gap-3 pt-10">
        <BrandMark size={138} />
        <AppText role="heading" variant="statistic" className="mt-8">
          {t('welcome.name')}
        </AppText>
        <AppText color="textSecondary" className="text-center">
          {t('welcome.pitch')}
        </AppText>
      </View>
    </Screen>
  );
}
