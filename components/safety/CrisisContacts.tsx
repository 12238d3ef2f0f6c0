import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { useAction } from '@/components/shared/useAction';
import { getCrisisResources } from '@/content/crisisResources';

interface Contact {
  icon: IconName;
  label: string;
  serviceName: string;
  openUrl: () => void;
}

/** Returns the ways to reach the services of the device's region, and the worldwide directory. */
function useCrisisContacts(): { regionalContacts: Contact[]; directoryContact: Contact } {
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const { services, directory } = getCrisisResources(regionCode);
  const linking = useAction((url: string) => Linking.openURL(url), t('safety.openFailed'));

  function buildContact(icon: IconName, label: string, serviceName: string, url: string): Contact {
    return { icon, label, serviceName, openUrl: () => linking.run(url) };
  }

  const regionalContacts: Contact[] = [];
  for (const { name, call, text } of services) {
    if (call) {
      const label = t('safety.call', { number: call.number });
      regionalContacts.push(buildContact('call-outline', label, name, call.url));
    }
    if (text) {
      const { number, keyword } = text;
      const label = keyword
        ? t('safety.textKeyword', { number, keyword })
        : t('safety.text', { number });
      regionalContacts.push(buildContact('chatbubble-outline', label, name, text.url));
    }
  }
  const directoryContact = buildContact(
    'globe-outline',
    t('safety.directory'),
    directory.name,
    directory.url,
  );
  return { regionalContacts, directoryContact };
}

export function CrisisContactButtons(): ReactNode {
  const { t } = useTranslation();
  const { regionalContacts, directoryContact } = useCrisisContacts();
  const contacts = regionalContacts.length > 0 ? regionalContacts : [directoryContact];
  return (
    <View className="flex-row flex-wrap gap-2">
      {contacts.map(({ icon, label, serviceName, openUrl }) => (
        <Button
          key={label}
          variant="secondary"
          icon={icon}
          label={label}
          accessibilityLabel={t('common.pair', { first: label, second: serviceName })}
          className="max-w-full grow"
          onPress={openUrl}
        />
      ))}
    </View>
  );
}

export function CrisisContactRows(): ReactNode {
  const { regionalContacts, directoryContact } = useCrisisContacts();
  return (
    <View className="gap-2.5">
      {[...regionalContacts, directoryContact].map(({ icon, label, serviceName, openUrl }) => (
        <Card key={label} isFlush>
          <ListRow
            icon={icon}
            tone="insight"
            title={label}
            subtitle={serviceName}
            onPress={openUrl}
          />
        </Card>
      ))}
    </View>
  );
}
