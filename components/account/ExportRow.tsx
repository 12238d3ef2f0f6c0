import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { useToast } from '@/components/shared/Toast';
import { useAction } from '@/components/shared/useAction';
import { useServices } from '@/lib/services/services';
import { exportJournal } from '@/lib/stores/exportJournal';
import { useStores } from '@/lib/stores/hooks';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const stores = useStores();
  const showToast = useToast();

  const sharing = useAction(async () => {
    const isJournalComplete = await stores.sync.isFirstDownloadComplete();
    if (!isJournalComplete) return showToast(t('account.export.incomplete'), 'error');
    const { fileName, text } = await exportJournal(stores, new Date());
    await files.shareJsonFile(fileName, text);
  }, t('account.export.failed'));

  return (
    <ListRow
      icon="share-outline"
      tone="evening"
      title={t('account.export.link')}
      subtitle={sharing.isRunning ? t('account.export.preparing') : t('account.export.linkHint')}
      onPress={sharing.run}
    />
  );
}
