import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useAction } from '@/components/shared/useAction';
import { useServices } from '@/lib/services/services';
import { clearDeviceAndSignOut, countUnsyncedChanges } from '@/lib/stores/accountActions';
import { useStores } from '@/lib/stores/hooks';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const [warning, setWarning] = useState<string | null>(null);

  const signOut = useAction(async () => {
    setWarning(null);
    await stores.reminders.unregisterDevice();
    await stores.sync.flush();
    await clearDeviceAndSignOut(stores, services);
  }, t('account.signOutFailed'));

  const queueCheck = useAction(async () => {
    await stores.sync.flush();
    const count = await countUnsyncedChanges(stores);
    if (count === 0) await signOut.run();
    else
      setWarning(
        count === null ? t('account.unsynced.unknown') : t('account.unsynced.title', { count }),
      );
  }, t('account.signOutFailed'));

  return (
    <>
      <Button
        variant="secondary"
        label={t('account.signOut')}
        isBusy={queueCheck.isRunning || signOut.isRunning}
        onPress={queueCheck.run}
      />
      {warning !== null && (
        <ConfirmSheet
          title={warning}
          message={t('account.unsynced.message')}
          confirmLabel={t('account.unsynced.confirm')}
          cancelLabel={t('account.unsynced.cancel')}
          onConfirm={signOut.run}
          onCancel={() => setWarning(null)}
        />
      )}
    </>
  );
}
