import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriptionManagement } from '@/components/paywall/useSubscriptionManagement';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { ListRow, RowDivider } from '@/components/shared/ListRow';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';
import { TextField } from '@/components/shared/TextField';
import { useAction } from '@/components/shared/useAction';
import { useServices } from '@/lib/services/services';
import { deleteAccount } from '@/lib/stores/accountActions';
import { useIsOffline } from '@/lib/stores/deviceState';
import { useStores } from '@/lib/stores/hooks';

import { ExportRow } from './ExportRow';

const CONFIRMATION_WORD = 'DELETE';

export function AccountDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const isOffline = useIsOffline();
  const manageSubscription = useSubscriptionManagement();
  const [typedText, setTypedText] = useState('');
  const deletion = useAction(() => deleteAccount(stores, services), t('account.deletion.failed'));

  const footer = (
    <>
      <FieldError message={isOffline ? t('common.offline') : undefined} />
      <Button
        variant="danger"
        label={deletion.isRunning ? t('account.deletion.running') : t('account.deletion.confirm')}
        isDisabled={isOffline || typedText.trim() !== CONFIRMATION_WORD}
        isBusy={deletion.isRunning}
        onPress={deletion.run}
      />
    </>
  );

  return (
    <Screen tone="hijack" header={<NavigationHeader />} footer={footer}>
      <PageTitle
        title={t('account.deletion.title')}
        description={t('account.deletion.description')}
      />
      <Card isFlush>
        <ListRow
          icon="card-outline"
          tone="morning"
          title={t('account.deletion.billingTitle')}
          subtitle={t('account.deletion.billingNotice')}
          onPress={manageSubscription}
        />
        <RowDivider />
        <ExportRow />
      </Card>
      <TextField
        label={t('account.deletion.field', { word: CONFIRMATION_WORD })}
        tone="hijack"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </Screen>
  );
}
